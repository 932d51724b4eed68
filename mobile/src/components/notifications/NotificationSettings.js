import { NOTIFICATION_GROUPS_BY_ROLE } from "@frontbench/shared/notifications.js";
import { View } from "react-native";
import { useAccount, useUser } from "../../hooks/useAccount.js";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Card, QueryBoundary } from "../base/index.js";
import { SwitchRow } from "../forms/index.js";
import { NotificationPermissionBanner } from "./NotificationPermissionBanner.js";

const SETTINGS_PATH = "/me/notification-settings";

/** Shows the requested value while it is being saved, and the stored one again after a failure. */
function GroupSwitch({ group, isEnabled }) {
  const { t } = useTranslation();
  const { queryClient } = useAccount();
  const mutation = useApiMutation((httpClient, value) => httpClient.patch(SETTINGS_PATH, { [group]: value }), {
    onSuccess: (settings) => queryClient.setQueryData([SETTINGS_PATH, {}], settings),
  });
  return (
    <SwitchRow
      label={t(`notifications.groups.${group}`)}
      value={mutation.isPending ? mutation.variables : isEnabled}
      disabled={mutation.isPending}
      onChange={mutation.mutate}
    />
  );
}

function SettingsCard({ groups }) {
  const { t } = useTranslation();
  const query = useApiQuery(SETTINGS_PATH);
  return (
    <Card title={t("notifications.title")} icon="notifications-outline">
      <NotificationPermissionBanner />
      <QueryBoundary query={query}>
        {(settings) => (
          <View>
            {groups.map((group) => (
              <GroupSwitch key={group} group={group} isEnabled={settings[group]} />
            ))}
          </View>
        )}
      </QueryBoundary>
      <AppText variant="caption">{t("notifications.settingsHint")}</AppText>
    </Card>
  );
}

/** Profile's push toggles. A role that receives no notifications gets none. */
export function NotificationSettings() {
  const groups = NOTIFICATION_GROUPS_BY_ROLE[useUser().role];
  return groups.length > 0 ? <SettingsCard groups={groups} /> : null;
}
