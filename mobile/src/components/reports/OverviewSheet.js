import { router } from "expo-router";
import { useBatch } from "../../hooks/school/batches.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { UserRow } from "../admin/UserRow.js";
import { Banner, ListRow, Sheet } from "../base/index.js";

const DESTINATIONS = [
  { textKey: "batchPerformance.title", pathname: "/batch-performance", icon: "stats-chart", tone: "tests" },
  { textKey: "report.attendance", pathname: "/attendance", icon: "checkmark-done", tone: "attendance" },
  { textKey: "tabs.schedule", pathname: "/sessions", icon: "calendar", tone: "classes" },
  { textKey: "tabs.doubts", pathname: "/doubts", icon: "help-circle", tone: "doubts" },
];

/** Only a batch's teachers may read a hand, so the admin is led to those who can answer it. */
function UnansweredHandTeachers({ batchId, subject, raisedAt, onOpen }) {
  const { t, formatShortDate } = useTranslation();
  const teachesSubject = ({ subjects }) => subject === undefined || subjects === null || subjects.includes(subject);
  const teachers = useBatch(batchId).data?.teachers.filter((teacher) => teacher.isActive && teachesSubject(teacher));
  return (
    <>
      <Banner
        tone="warning"
        icon="hand-left-outline"
        text={t("overview.askTeachers", { date: formatShortDate(raisedAt) })}
      />
      {teachers?.map((teacher) => (
        <UserRow key={teacher.id} user={teacher} onPress={() => onOpen(`/users/${teacher.id}`)} />
      ))}
    </>
  );
}

/** Leads from one row of the overview to the teachers' screens. The batch's own row has no `figures.subject`. */
export function OverviewSheet({ batch: { batchId, batchName }, figures, period, onClose }) {
  const { t } = useTranslation();
  const { subject, oldestUnansweredHandAt } = figures;

  function openRoute(href) {
    onClose();
    router.push(href);
  }

  return (
    <Sheet isOpen title={[batchName, subject].filter(Boolean).join(" · ")} onClose={onClose}>
      {DESTINATIONS.map(({ textKey, pathname, ...rowProps }) => (
        <ListRow
          key={pathname}
          title={t(textKey)}
          onPress={() => openRoute({ pathname, params: { batchId, subject, period } })}
          {...rowProps}
        />
      ))}
      {oldestUnansweredHandAt !== null && (
        <UnansweredHandTeachers
          batchId={batchId}
          subject={subject}
          raisedAt={oldestUnansweredHandAt}
          onOpen={openRoute}
        />
      )}
    </Sheet>
  );
}
