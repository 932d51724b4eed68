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
  const otherSessions = todaySessions.filter((session) => session.id !== nextSession?.id);
  return (
    <>
      <SectionTitle>{t("home.nextClass")}</SectionTitle>
      {nextSession ? (
        <SessionCard session={nextSession} showsDay />
      ) : (
        <NoSessionsRow subtitle={t("home.scheduleClass")} onPress={() => router.push("/sessions/new")} />
      )}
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
      <UnansweredHandsCard home={home} />
      {otherSessions.length > 0 && <SectionTitle>{t("home.otherClassesToday")}</SectionTitle>}
      {otherSessions.map((session) => (
        <SessionCard key={session.id} session={session} />
      ))}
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
