import { router } from "expo-router";
import { useTranslation } from "../../hooks/useTranslation.js";
import { SectionTitle } from "../base/index.js";
import { UnansweredHandsCard } from "../hands/HomeHandCards.js";
import { SessionCard } from "../schedule/SessionCard.js";
import { NoSessionsRow } from "./NoSessionsRow.js";
import { CountTile, Tile, TileGrid } from "./Tiles.js";

export function TeacherHome({ home }) {
  const { t } = useTranslation();
  const { todaySessions, nextSession } = home;
  const isNextSessionListed = todaySessions.some((session) => session.id === nextSession?.id);
  return (
    <>
      <TileGrid>
        <CountTile
          count={home.ungradedSubmissionCount}
          label={t("home.toGrade")}
          tone="coursework"
          path="/assignments?filter=ungraded"
        />
        <CountTile count={home.openDoubtCount} label={t("home.openDoubts")} tone="doubts" path="/teacher/doubts" />
        <CountTile count={home.unreadChatCount} label={t("home.unreadChats")} tone="messages" path="/teacher/chat" />
      </TileGrid>
      {todaySessions.length > 0 && <SectionTitle>{t("home.todaysClasses")}</SectionTitle>}
      {todaySessions.map((session) => (
        <SessionCard key={session.id} session={session} />
      ))}
      {!isNextSessionListed && <SectionTitle>{t("home.nextClass")}</SectionTitle>}
      {!isNextSessionListed && nextSession && <SessionCard session={nextSession} showsDay />}
      {!nextSession && (
        <NoSessionsRow subtitle={t("home.scheduleClass")} onPress={() => router.push("/sessions/new")} />
      )}
      <UnansweredHandsCard home={home} />
      <TileGrid>
        <Tile area="batchPerformance" />
        <Tile area="students" />
        <Tile area="paperExams" />
        <Tile area="attendance" />
        <Tile area="materials" />
        <Tile area="assignments" />
        <Tile area="announcements" caption={t("home.unread", { count: home.unreadAnnouncementCount })} />
      </TileGrid>
    </>
  );
}
