import { router } from "expo-router";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, ListRow, Pill, SectionTitle } from "../base/index.js";
import { ServerWarnings } from "./ServerWarnings.js";
import { CountTile, Tile, TileGrid } from "./Tiles.js";

// A step is done when its field of GET /home is above 0. The roster comes first because it creates the courses.
const SET_UP_STEPS = [
  { name: "students", countName: "studentCount", icon: "cloud-upload-outline", path: "/roster-import" },
  { name: "subjects", countName: "configuredCourseCount", icon: "library-outline", path: "/courses" },
  { name: "teachers", countName: "staffedBatchCount", icon: "person-add-outline", path: "/users/new?role=teacher" },
];

function SetUpChecklist({ home }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t("home.setUp.title")}</SectionTitle>
      {SET_UP_STEPS.map(({ name, countName, icon, path }, index) => (
        <ListRow
          key={name}
          icon={icon}
          title={`${index + 1}. ${t(`home.setUp.${name}.title`)}`}
          subtitle={t(`home.setUp.${name}.message`)}
          trailing={home[countName] > 0 && <Pill label={t("common.done")} tone="success" />}
          onPress={() => router.push(path)}
        />
      ))}
    </>
  );
}

export function AdminHome({ home }) {
  const { t } = useTranslation();
  return (
    <>
      <ServerWarnings warnings={home.serverWarnings} />
      {SET_UP_STEPS.some((step) => home[step.countName] === 0) && <SetUpChecklist home={home} />}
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
