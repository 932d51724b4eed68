import { LIMITS } from "@frontbench/shared/limits.js";
import { router, useLocalSearchParams } from "expo-router";
import { useForm } from "react-hook-form";
import { useBatchStudents } from "../../hooks/accounts/users.api.js";
import { useFormChanges } from "../../hooks/forms/useFormChanges.js";
import { usePromotionPlan } from "../../hooks/school/usePromotionPlan.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { CheckableUserRow } from "../admin/UserRow.js";
import {
  AppText,
  Button,
  ChipGroup,
  EmptyState,
  navigateBack,
  PagedList,
  QueryBoundary,
  Screen,
} from "../base/index.js";
import { ChoiceField, TextField } from "../forms/index.js";

const BATCH_OUTCOMES = ["promoted", "finished", "unchanged"];
const STUDENT_OUTCOMES = ["repeating", "leaving"];

function DestinationFields({ plan: { outcome, name, courseId }, courseOptions, onChange }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { outcome, name, courseId } });
  useFormChanges(form, onChange);
  const outcomeOptions = BATCH_OUTCOMES.map((value) => ({ value, label: t(`newYear.outcomes.${value}`) }));
  return (
    <>
      <ChoiceField form={form} name="outcome" options={outcomeOptions} />
      {outcome === "promoted" && (
        <>
          <TextField form={form} name="name" label={t("newYear.nextName")} maxLength={LIMITS.nameLength} />
          <ChoiceField form={form} name="courseId" label={t("newYear.nextCourse")} options={courseOptions} />
          {courseId === null && (
            <Button
              label={t("courses.new")}
              icon="add"
              variant="outlined"
              onPress={() => router.push("/courses/new")}
            />
          )}
        </>
      )}
      <AppText variant="secondary">{t(`newYear.explanations.${outcome}`)}</AppText>
    </>
  );
}

/** A student with no `outcome` goes with the batch. */
function StudentRow({ student, outcome, onChange }) {
  const { t } = useTranslation();
  const options = STUDENT_OUTCOMES.map((value) => ({ value, label: t(`newYear.outcomes.${value}`) }));
  return (
    <>
      <CheckableUserRow
        user={student}
        subtitle={student.admissionNumber}
        isChecked={!outcome}
        onPress={() => onChange(outcome ? null : "repeating")}
      />
      {outcome && <ChipGroup options={options} value={outcome} onChange={onChange} />}
    </>
  );
}

function BatchPlan({ plan, courseOptions, onChange }) {
  const query = useBatchStudents(plan.batch.id);
  const { outcomesByStudentId } = plan;
  return (
    <PagedList
      query={query}
      items={plan.outcome === "unchanged" ? [] : query.items.filter((student) => student.isActive)}
      header={<DestinationFields plan={plan} courseOptions={courseOptions} onChange={onChange} />}
      renderItem={(student) => (
        <StudentRow
          student={student}
          outcome={outcomesByStudentId[student.id]}
          onChange={(outcome) => onChange({ outcomesByStudentId: { ...outcomesByStudentId, [student.id]: outcome } })}
        />
      )}
    />
  );
}

export function NewYearBatchScreen() {
  const { t } = useTranslation();
  const { batchId } = useLocalSearchParams();
  const { query, plans, courseOptions, updateChoices } = usePromotionPlan();
  const plan = plans.find(({ batch }) => batch.id === batchId);
  return (
    <Screen
      title={plan?.batchLabel ?? t("tabs.batches")}
      subtitle={t("newYear.title")}
      footer={<Button label={t("common.done")} onPress={navigateBack} />}
    >
      <QueryBoundary query={query}>
        {() =>
          plan ? (
            <BatchPlan
              plan={plan}
              courseOptions={courseOptions}
              onChange={(changes) => updateChoices(batchId, changes)}
            />
          ) : (
            <EmptyState icon="archive-outline" title={t("errors.NOT_FOUND")} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
