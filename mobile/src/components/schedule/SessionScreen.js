import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useHandPhotoRecovery } from "../../hooks/hands/useHandPhoto.js";
import { useSession } from "../../hooks/sessions/sessions.api.js";
import { useUser } from "../../hooks/useAccount.js";
import { useCanJoinSession } from "../../hooks/sessions/useCanJoinSession.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { hasReadableData } from "../../services/queryCache.js";
import { QueryBoundary, Screen } from "../base/index.js";
import { StudentLiveClass } from "../liveClass/StudentLiveClass.js";
import { TeacherLiveClass } from "../liveClass/TeacherLiveClass.js";
import { SessionDetails } from "./SessionDetails.js";

const LIVE_CLASS_COMPONENTS_BY_ROLE = { student: StudentLiveClass, teacher: TeacherLiveClass };

function HandPhotoRecovery({ session }) {
  useHandPhotoRecovery(session);
  return null;
}

function SessionContent({ query }) {
  const session = query.data;
  const { role } = useUser();
  const LiveClass = LIVE_CLASS_COMPONENTS_BY_ROLE[role];
  const canJoin = useCanJoinSession(session);
  // A student's video is behind the class, so it plays what it has downloaded before the screen changes.
  const [isVideoPlaying, setIsVideoPlaying] = useState(false);
  return (
    <>
      {(canJoin || isVideoPlaying) && LiveClass ? (
        <LiveClass session={session} onPlayingChange={setIsVideoPlaying} />
      ) : (
        <SessionDetails query={query} />
      )}
      {role === "student" && <HandPhotoRecovery session={session} />}
    </>
  );
}

/** The live class while the user can join it, and the session's details before and after. */
export function SessionScreen() {
  const { t } = useTranslation();
  const { sessionId } = useLocalSearchParams();
  // Also subscribed under another screen, so that the camera and the microphone stop when the class ends.
  const query = useSession(sessionId, { subscribed: true });

  if (hasReadableData(query)) {
    return <SessionContent key={sessionId} query={query} />;
  }
  return (
    <Screen title={t("schedule.class")}>
      <QueryBoundary query={query} />
    </Screen>
  );
}
