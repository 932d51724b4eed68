import { router } from "expo-router";
import { useUser } from "../../hooks/useAccount.js";
import { useSignOut } from "../../hooks/accounts/useSignOut.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, Card, LanguagePicker, ListRow, Screen, ScrollContent } from "../base/index.js";
import { NotificationSettings } from "../notifications/NotificationSettings.js";
import { DeletionRequestCard } from "./DeletionRequestCard.js";
import { IdentityCard } from "./IdentityCard.js";

export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useUser();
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
        <DeletionRequestCard />
      </ScrollContent>
    </Screen>
  );
}
