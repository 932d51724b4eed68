import { formatPhoneNumber } from "@frontbench/shared/accounts.js";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, Avatar, Card, DetailRow } from "../base/index.js";

export function IdentityCard({ user, caption }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.heading}>
        <Avatar name={user.name} photoUrl={user.photoUrl} size={56} />
        <View style={layout.fill}>
          <AppText variant="heading">{user.name}</AppText>
          {Boolean(caption) && <AppText variant="secondary">{caption}</AppText>}
        </View>
      </View>
      {user.admissionNumber !== null && <DetailRow label={t("profile.admissionNumber")} value={user.admissionNumber} />}
      {user.phone !== null && <DetailRow label={t("auth.phone")} value={formatPhoneNumber(user.phone)} />}
      {user.email !== null && <DetailRow label={t("auth.email")} value={user.email} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { ...layout.row, gap: spacing.md },
});
