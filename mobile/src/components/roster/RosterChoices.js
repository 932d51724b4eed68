// The questions that an import asks the admin before it can run.

import { router } from "expo-router";
import { View } from "react-native";
import { useBatches } from "../../hooks/school/batches.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Button, Card, ChipGroup } from "../base/index.js";

const OTHER_BATCH_ACTIONS = ["move", "add", "leave"];
const LISTED_STUDENT_COUNT = 3;

export function BatchChoice({ rowCount, batchId, onChange }) {
  const { t } = useTranslation();
  const { options } = useBatches();
  return (
    <Card title={t("roster.chooseBatch")} icon="school-outline">
      <AppText variant="secondary">{t("roster.rowsWithoutBatch", { count: rowCount })}</AppText>
      <ChipGroup options={options} value={batchId} onChange={onChange} />
      <Button
        label={t("batches.new")}
        icon="add"
        variant="text"
        isCompact
        onPress={() => router.push("/batches/new")}
      />
    </Card>
  );
}

export function BatchChangeLine({ student: { name, currentBatchNames, batchName } }) {
  const { t } = useTranslation();
  return (
    <View accessible>
      <AppText variant="bodyStrong">{name}</AppText>
      <AppText variant="secondary">
        {t("roster.otherBatch.change", { from: currentBatchNames.join(", "), to: batchName })}
      </AppText>
    </View>
  );
}

/** `students` are enrolled in another batch than the file names. */
export function OtherBatchChoice({ students, action, onChange }) {
  const { t } = useTranslation();
  const options = OTHER_BATCH_ACTIONS.map((value) => ({ value, label: t(`roster.otherBatch.actions.${value}`) }));
  return (
    <Card title={t("roster.otherBatch.title", { count: students.length })} icon="swap-horizontal">
      {students.slice(0, LISTED_STUDENT_COUNT).map((student) => (
        <BatchChangeLine key={student.id} student={student} />
      ))}
      {students.length > LISTED_STUDENT_COUNT && (
        <AppText variant="caption">
          {t("roster.otherBatch.more", { count: students.length - LISTED_STUDENT_COUNT })}
        </AppText>
      )}
      <ChipGroup options={options} value={action} onChange={onChange} />
      <AppText variant="secondary">
        {action ? t(`roster.otherBatch.effects.${action}`) : t("roster.otherBatch.question")}
      </AppText>
    </Card>
  );
}
