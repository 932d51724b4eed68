import { router } from "expo-router";
import { useTranslation } from "../../hooks/useTranslation.js";
import { ServerWarnings } from "./ServerWarnings.js";
import { SetUpChecklist } from "../admin/SetUpChecklist.js";
import { Banner } from "../base/index.js";
import { CountTile, Tile, TileGrid } from "./Tiles.js";

export function AdminHome({ home }) {
  const { t } = useTranslation();
  return (
    <>
      <ServerWarnings warnings={home.serverWarnings} />
      <SetUpChecklist home={home} />
      {home.surplusPaymentCount > 0 && (
        <Banner
          tone="warning"
          text={t("home.refunds", { count: home.surplusPaymentCount })}
          actionLabel={t("home.review")}
          onAction={() => router.push("/fee-dues/refunds")}
        />
      )}
      <TileGrid>
        <CountTile
          count={home.studentCount}
          label={t("home.students")}
          tone="primary"
          path="/admin/people?role=student"
        />
        <CountTile
          count={home.teacherCount}
          label={t("home.teachers")}
          tone="primary"
          path="/admin/people?role=teacher"
        />
        <CountTile count={home.batchCount} label={t("tabs.batches")} tone="primary" path="/admin/batches" />
      </TileGrid>
      <TileGrid>
        <Tile area="schoolOverview" />
        <Tile area="rosterImport" />
        <Tile area="courses" />
        <Tile area="schedule" />
        <Tile area="attendance" />
        <Tile area="announcements" />
        <Tile area="deletionRequests" caption={t("home.waiting", { count: home.deletionRequestCount })} />
      </TileGrid>
    </>
  );
}
