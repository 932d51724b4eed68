import { findExtraTimeErrorCode } from "@frontbench/shared/attempts.js";
import { router } from "expo-router";
import { useState } from "react";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Banner, Button, ChipGroup, Sheet } from "../base/index.js";

const DURATION_CHOICES_MIN = [2, 5, 10, 15, 30, 60];
const DEFAULT_DURATION_MIN = 10;

function ExtraTimeForm({ test, student, onGranted }) {
  const { t, formatDateTime, formatTime } = useTranslation();
  const showToast = useToast();
  const [durationMin, setDurationMin] = useState(DEFAULT_DURATION_MIN);
  const grant = useApiMutation(
    (httpClient) => httpClient.post(`/tests/${test.id}/extra-time`, { studentId: student.id, durationMin }),
    {
      onSuccess({ deadlineAt, extraTimeMin }) {
        showToast(
          deadlineAt
            ? t("monitor.grantedUntil", { name: student.name, time: formatTime(deadlineAt) })
            : t("monitor.grantedInAdvance", { name: student.name, minutes: extraTimeMin }),
        );
        onGranted();
      },
    },
  );

  return (
    <>
      <AppText variant="secondary">{t(`monitor.grantEffect.${student.state}`)}</AppText>
      <ChipGroup
        options={DURATION_CHOICES_MIN.map((count) => ({ value: count, label: t("common.minutes", { count }) }))}
        value={durationMin}
        onChange={setDurationMin}
      />
      <AppText variant="caption">{t("monitor.closingLimit", { time: formatDateTime(test.closesAt) })}</AppText>
      <Button label={t("monitor.grant", { minutes: durationMin })} isLoading={grant.isPending} onPress={grant.mutate} />
    </>
  );
}

/** `student` is an item of the test's monitor. */
export function ExtraTimeSheet({ test, student, onClose }) {
  const { t } = useTranslation();
  const errorCode =
    student.attemptId &&
    findExtraTimeErrorCode({ ...student, deadlineAt: Date.parse(student.deadlineAt) }, Date.parse(test.closesAt));

  function openResult() {
    onClose();
    router.push(`/attempts/${student.attemptId}/result`);
  }

  return (
    <Sheet isOpen title={student.name} onClose={onClose}>
      {errorCode ? (
        <Banner tone="warning" text={t(`errors.${errorCode}`)} />
      ) : (
        <ExtraTimeForm test={test} student={student} onGranted={onClose} />
      )}
      {student.state === "submitted" && <Button label={t("tests.seeResult")} variant="outlined" onPress={openResult} />}
    </Sheet>
  );
}
