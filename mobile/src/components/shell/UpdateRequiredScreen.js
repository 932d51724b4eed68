import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useAdapters } from "../../hooks/useApp.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors } from "../../theme/index.js";
import { EmptyState } from "../base/index.js";

/** Covers every other screen. */
export function UpdateRequiredScreen({ appUpdateUrl }) {
  const { t } = useTranslation();
  const { openUrl } = useAdapters();
  return (
    <SafeAreaView aria-modal style={styles.screen}>
      <EmptyState
        icon="arrow-up-circle-outline"
        title={t("appUpdate.title")}
        message={t(appUpdateUrl ? "appUpdate.message" : "appUpdate.messageWithoutLink")}
        actionLabel={t("appUpdate.action")}
        onAction={appUpdateUrl && (() => openUrl(appUpdateUrl))}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { position: "absolute", inset: 0, justifyContent: "center", backgroundColor: colors.background },
});
