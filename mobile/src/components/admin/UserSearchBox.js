import { ACCOUNT_LIMITS } from "@frontbench/shared/accounts.js";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { TextBox } from "../forms/index.js";

export function UserSearchBox(props) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <TextBox
        label={t("people.search")}
        placeholder={t("people.searchPlaceholder")}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        maxLength={ACCOUNT_LIMITS.searchTextLength}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...layout.content, paddingBottom: 0 },
});
