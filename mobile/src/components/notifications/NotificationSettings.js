import { NOTIFICATION_GROUPS_BY_ROLE } from "@frontbench/shared/messaging/notifications.js";
import { useState } from "react";
import { View } from "react-native";
import { UPDATE_NOTIFICATION_SETTINGS, useNotificationSettings } from "../../hooks/messaging/notifications.api.js";
import { useUser } from "../../hooks/useAccount.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Card, QueryBoundary } from "../base/index.js";
import { SwitchRow } from "../forms/index.js";
import { NotificationPermissionBanner } from "./NotificationPermissionBanner.js";

/** Shows the requested value while it is being saved, and the stored one again after a failure. */
function GroupSwitch({ group, isEnabled }) {
  const { t } = useTranslation();
  const mutation = useServerMutation(UPDATE_NOTIFICATION_SETTINGS);
  const [requestedValue, setRequestedValue] = useState(isEnabled);

  function saveValue(value) {
    setRequestedValue(value);
    mutation.mutate({ [group]: value });
  }

  return (
    <SwitchRow
      label={t(`notifications.groups.${group}`)}
      value={mutation.isPending ? requestedValue : isEnabled}
      disabled={mutation.isPending}
      onChange={saveValue}
    />
  );
}

function SettingsCard({ groups }) {
  const { t } = useTranslation();
  const query = useNotificationSettings();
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
