import { useLocalSearchParams } from "expo-router";
import { useUser } from "../../hooks/useAccount.js";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useCanJoinSession } from "../../hooks/sessions/useCanJoinSession.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { hasReadableData } from "../../services/queryCache.js";
import { QueryBoundary, Screen } from "../base/index.js";
import { StudentLiveClass } from "../liveClass/StudentLiveClass.js";
import { TeacherLiveClass } from "../liveClass/TeacherLiveClass.js";
import { SessionDetails } from "./SessionDetails.js";

const LIVE_CLASS_COMPONENTS_BY_ROLE = { student: StudentLiveClass, teacher: TeacherLiveClass };

function SessionContent({ query }) {
  const session = query.data;
  const LiveClass = LIVE_CLASS_COMPONENTS_BY_ROLE[useUser().role];
  const canJoin = useCanJoinSession(session);
  return canJoin && LiveClass ? <LiveClass session={session} /> : <SessionDetails query={query} />;
}

/** The live class while the user can join it, and the session's details before and after. */
export function SessionScreen() {
  const { t } = useTranslation();
  const { sessionId } = useLocalSearchParams();
  // Also subscribed under another screen, so that the camera and the microphone stop when the class ends.
  const query = useApiQuery(`/sessions/${sessionId}`, {}, { subscribed: true });

  if (hasReadableData(query)) {
    return <SessionContent key={sessionId} query={query} />;
  }
  return (
    <Screen title={t("schedule.class")}>
      <QueryBoundary query={query} />
    </Screen>
  );
}
