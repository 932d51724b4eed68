import { planExtraTime } from "@frontbench/shared/attempts/attempts.js";
import { MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { router } from "expo-router";
import { useState } from "react";
import { GRANT_EXTRA_TIME } from "../../hooks/attempts/attempts.api.js";
import { parseTestWindow } from "../../hooks/attempts/useStudentTest.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Banner, Button, ChipGroup, Sheet } from "../base/index.js";

const DURATION_CHOICES_MIN = [2, 5, 10, 15, 30, 60];
const DEFAULT_DURATION_MIN = 10;

function ExtraTimeForm({ test, student, onGranted }) {
  const { t, formatTime } = useTranslation();
  const showToast = useToast();
  const currentTime = useServerTime(5 * SECOND_MS);
  const [durationMin, setDurationMin] = useState(DEFAULT_DURATION_MIN);
  const granting = useServerMutation(GRANT_EXTRA_TIME, {
    rendersUnconfirmed: true,
    onSuccess({ deadlineAt, extraTimeMin }) {
      showToast(
        deadlineAt
          ? t("monitor.grantedUntil", { name: student.name, time: formatTime(deadlineAt) })
          : t("monitor.grantedInAdvance", { name: student.name, minutes: extraTimeMin }),
      );
      onGranted();
    },
  });
  const timing = { ...student, deadlineAt: student.deadlineAt && Date.parse(student.deadlineAt) };
  const { endsAt, usableMs } = planExtraTime(parseTestWindow(test), timing, durationMin, currentTime);
  const usableMin = Math.floor(usableMs / MINUTE_MS);
  const movesClose = usableMin < durationMin;
  const grantTime = (fields) => granting.mutate({ testId: test.id, studentId: student.id, ...fields });

  return (
    <>
      <AppText variant="secondary">{t(`monitor.grantEffect.${student.state}`)}</AppText>
      <ChipGroup
        options={DURATION_CHOICES_MIN.map((count) => ({ value: count, label: t("common.minutes", { count }) }))}
        value={durationMin}
        onChange={setDurationMin}
      />
      {movesClose && (
        <Banner
          tone="warning"
          text={t("monitor.closesTooEarly", { closesAt: formatTime(test.closesAt), endsAt: formatTime(endsAt) })}
        />
      )}
      {granting.isUnconfirmed && <Banner tone="warning" text={t("save.unconfirmed")} />}
      <Button
        label={t(movesClose ? "monitor.grantAndMoveClose" : "monitor.grant", { minutes: durationMin })}
        isLoading={granting.isPending}
        onPress={() => grantTime({ durationMin, movesClose })}
      />
      {movesClose && usableMin > 0 && (
        <Button
          label={t("monitor.grantUntilClose", { minutes: usableMin })}
          variant="outlined"
          disabled={granting.isPending}
          onPress={() => grantTime({ durationMin: usableMin })}
        />
      )}
    </>
  );
}

/** `student` is an item of the test's monitor. */
export function ExtraTimeSheet({ test, student, onClose }) {
  const { t } = useTranslation();

  function openResult() {
    onClose();
    router.push(`/attempts/${student.attemptId}/result`);
  }

  return (
    <Sheet isOpen title={student.name} onClose={onClose}>
      <ExtraTimeForm test={test} student={student} onGranted={onClose} />
      {student.state === "submitted" && <Button label={t("tests.seeResult")} variant="text" onPress={openResult} />}
    </Sheet>
  );
}
