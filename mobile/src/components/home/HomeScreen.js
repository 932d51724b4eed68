import { useUser } from "../../hooks/useAccount.js";
import { useHome } from "../../hooks/useHome.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Card, QueryContent, Screen, StudentScope } from "../base/index.js";

export function HomeScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const query = useHome();
  return (
    <Screen title={t("home.greeting", { name: user.name.split(" ")[0] })} subtitle={user.schoolName}>
      <StudentScope>
        <QueryContent query={query}>
          {(home) => <Card title={home.nextSession?.title ?? t("home.noSessions")} />}
        </QueryContent>
      </StudentScope>
    </Screen>
  );
}
