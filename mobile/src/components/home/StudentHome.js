import { router } from "expo-router";
import { useUser } from "../../hooks/useAccount.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { FigureCard, Pill, SectionTitle } from "../base/index.js";
import { OwnHandCards } from "../hands/HomeHandCards.js";
import { formatPercent } from "../results/resultText.js";
import { SessionCard } from "../schedule/SessionCard.js";
import { PendingTests } from "../tests/PendingTests.js";
import { NoSessionsRow } from "./NoSessionsRow.js";
import { Tile, TileGrid } from "./Tiles.js";

function LatestResultCard({ result }) {
  const { t } = useTranslation();
  return (
    <FigureCard
      title={t("home.latestResult")}
      icon="trophy-outline"
      tone="tests"
      trailing={result.rank !== null && <Pill label={t("home.rank", result)} tone="tests" />}
      figure={formatPercent(result.percent)}
      sentence={result.title}
      onPress={() => router.push(`/attempts/${result.attemptId}/result`)}
    />
  );
}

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
      <PendingTests tests={pendingTests} />
      {latestResult && <LatestResultCard result={latestResult} />}
      <TileGrid>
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
