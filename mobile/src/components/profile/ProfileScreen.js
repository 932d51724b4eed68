import { router } from "expo-router";
import { useUser } from "../../hooks/useAccount.js";
import { useAdapters } from "../../hooks/useApp.js";
import { useSignOut } from "../../hooks/accounts/useSignOut.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, Card, LanguagePicker, ListRow, Screen, ScrollContent } from "../base/index.js";
import { NotificationSettings } from "../notifications/NotificationSettings.js";
import { DeletionRequestCard } from "./DeletionRequestCard.js";
import { IdentityCard } from "./IdentityCard.js";

export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const { openUrl } = useAdapters();
  const signOut = useSignOut();
  return (
    <Screen
      title={t("profile.title")}
      headerRight={
        <Button label={t("common.edit")} variant="text" isCompact onPress={() => router.push("/profile/edit")} />
      }
      // A family shares one phone, so signing out is the most frequent action here.
      footer={<Button label={t("signOut.action")} icon="log-out-outline" variant="outlined" onPress={signOut} />}
    >
      <ScrollContent>
        <IdentityCard user={user} caption={`${t(`roles.${user.role}`)} · ${user.schoolName}`} />
        {user.role === "teacher" && (
          <ListRow icon="archive-outline" title={t("archive.title")} onPress={() => router.push("/batches/archived")} />
        )}
        <Card title={t("profile.language")} icon="language-outline">
          <LanguagePicker />
        </Card>
        <NotificationSettings />
        {user.email !== null && (
          <ListRow
            icon="key-outline"
            title={t(user.hasPassword ? "profile.changePassword" : "profile.setPassword")}
            onPress={() => router.push("/profile/password")}
          />
        )}
        {user.privacyPolicyUrl && (
          <ListRow
            icon="shield-checkmark-outline"
            title={t("profile.privacyPolicy")}
            onPress={() => openUrl(user.privacyPolicyUrl)}
          />
        )}
        <DeletionRequestCard />
      </ScrollContent>
    </Screen>
  );
}
