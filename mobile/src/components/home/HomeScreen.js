import { getGivenName } from "@frontbench/shared/accounts.js";
import { router } from "expo-router";
import { useUser } from "../../hooks/useAccount.js";
import { useHome } from "../../hooks/home.api.js";
import { useOfflinePrefetch } from "../../hooks/outbox/useOfflinePrefetch.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { RunningAttemptBanner } from "../attempts/RunningAttemptBanner.js";
import { Avatar, IconButton, QueryContent, Screen, StudentScope, Touchable } from "../base/index.js";
import { NotificationPermissionBanner } from "../notifications/NotificationPermissionBanner.js";
import { AdminHome } from "./AdminHome.js";
import { StudentHome } from "./StudentHome.js";
import { TeacherHome } from "./TeacherHome.js";

const HOME_COMPONENTS_BY_ROLE = { student: StudentHome, parent: StudentHome, teacher: TeacherHome, admin: AdminHome };

export function HomeScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const query = useHome();
  useOfflinePrefetch(query.dataUpdatedAt);
  const RoleHome = HOME_COMPONENTS_BY_ROLE[user.role];

  const headerButtons = (
    <>
      {user.role !== "admin" && (
        <IconButton icon="download-outline" label={t("downloads.title")} onPress={() => router.push("/downloads")} />
      )}
      <IconButton
        icon="notifications-outline"
        label={t("home.inbox")}
        badgeCount={query.data?.unreadNotificationCount}
        onPress={() => router.push("/inbox")}
      />
      <Touchable aria-label={t("home.profile")} onPress={() => router.push("/profile")}>
        <Avatar name={user.name} photoUrl={user.photoUrl} size={TOUCH_TARGET_SIZE} />
      </Touchable>
    </>
  );
  return (
    <Screen
      title={t("home.greeting", { name: getGivenName(user.name) })}
      subtitle={user.schoolName}
      headerRight={headerButtons}
    >
      <RunningAttemptBanner />
      <StudentScope>
        <QueryContent query={query}>
          {(home) => (
            <>
              <NotificationPermissionBanner />
              <RoleHome home={home} />
            </>
          )}
        </QueryContent>
      </StudentScope>
    </Screen>
  );
}
