import { useUser } from "../../hooks/useAccount.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { OwnHandCards } from "../hands/HomeHandCards.js";
import { SectionTitle } from "../base/index.js";
import { LatestResultCard } from "../results/LatestResultCard.js";
import { SessionCard } from "../schedule/SessionCard.js";
import { PendingTests } from "../tests/PendingTests.js";
import { NoSessionsRow } from "./NoSessionsRow.js";
import { Tile, TileGrid } from "./Tiles.js";

/** Home of a student, and of a parent for the selected child. */
export function StudentHome({ home }) {
  const { t, formatMoney } = useTranslation();
  const isStudent = useUser().role === "student";
  const { nextSession, pendingTests, latestResult, unpaidFees } = home;
  return (
    <>
      {isStudent && <OwnHandCards />}
      <SectionTitle>{t("home.nextClass")}</SectionTitle>
      {nextSession ? <SessionCard session={nextSession} showsDay /> : <NoSessionsRow />}
      {isStudent && <PendingTests tests={pendingTests} />}
      {latestResult && <LatestResultCard result={latestResult} />}
      {!isStudent && <PendingTests tests={pendingTests} />}
      <TileGrid>
        {isStudent && <Tile area="practice" caption={t("practice.due", { count: home.duePracticeCount })} />}
        <Tile area="assignments" caption={t("home.pendingAssignments", { count: home.pendingAssignmentCount })} />
        <Tile area="announcements" caption={t("home.unread", { count: home.unreadAnnouncementCount })} />
        <Tile
          area="fees"
          caption={
            unpaidFees.amountPaise > 0
              ? t("home.feeDue", { amount: formatMoney(unpaidFees.amountPaise) })
              : t("home.noFeeDue")
          }
        />
        <Tile area="attendance" />
        <Tile area="materials" />
        {isStudent && <Tile area="newDoubt" />}
      </TileGrid>
    </>
  );
}
