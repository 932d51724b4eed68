import { isValidSeriesRange } from "@frontbench/shared/sessions.js";
import { DAY_MS, MINUTE_MS, toTimestamp } from "@frontbench/shared/time.js";
import { useWatch } from "react-hook-form";
import { useApp } from "../../hooks/useApp.js";
import { useFormChanges } from "../../hooks/forms/useFormChanges.js";
import { useServerForm } from "../../hooks/forms/useServerForm.js";
import { useBatches } from "../../hooks/school/batches.api.js";
import { CREATE_SESSIONS } from "../../hooks/sessions/sessions.api.js";
import { useClashConfirmation } from "../../hooks/sessions/useClashConfirmation.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { toIsoDate } from "../../i18n/dates.js";
import { navigateBack, NoBatchesState, QueryBoundary, Screen } from "../base/index.js";
import { ChoiceField, DateTimeField, FormScreen, SwitchRow } from "../forms/index.js";
import { SessionFields } from "./SessionFields.js";

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const DEFAULT_DURATION_MIN = 45;
const DEFAULT_SERIES_DURATION_MS = 12 * 7 * DAY_MS;
// The default start is inside the join window, so that an unplanned class can begin at once.
const START_TIME_STEP_MS = 10 * MINUTE_MS;

function getIsoWeekday(time) {
  return new Date(time).getDay() || 7;
}

function buildVariables({ batchId, subject, title, startAt, durationMin, isWeekly, weekdays, lastDate }) {
  const fields = { batchId, subject, title, durationMin: Number(durationMin) };
  if (!isWeekly) {
    return { ...fields, startAt: toTimestamp(startAt) };
  }
  return {
    ...fields,
    weekdays,
    startTime: new Date(startAt).toTimeString().slice(0, "HH:MM".length),
    firstDate: toIsoDate(startAt),
    lastDate: toIsoDate(lastDate),
  };
}

function SeriesFields({ form }) {
  const { t } = useTranslation();
  const isWeekly = useWatch({ control: form.control, name: "isWeekly" });
  const weekdayOptions = ISO_WEEKDAYS.map((value) => ({ value, label: t(`schedule.weekdays.${value}`) }));

  function setIsWeekly(value) {
    form.setValue("isWeekly", value);
    form.setValue("weekdays", [getIsoWeekday(form.getValues("startAt"))]);
  }

  // The weekday follows the date until the user has chosen other days.
  useFormChanges(form, ({ startAt, weekdays }, previousValues) => {
    const isDefaultChoice = weekdays.length === 1 && weekdays[0] === getIsoWeekday(previousValues.startAt);
    if (isDefaultChoice && startAt !== previousValues.startAt) {
      form.setValue("weekdays", [getIsoWeekday(startAt)]);
    }
  });

  function validateLastDate(lastDate, { startAt }) {
    return !isValidSeriesRange(toIsoDate(startAt), toIsoDate(lastDate)) && t("schedule.invalidLastDate");
  }

  return (
    <>
      <SwitchRow
        label={t("schedule.repeatWeekly")}
        hint={t("schedule.repeatHint")}
        value={isWeekly}
        onChange={setIsWeekly}
      />
      {isWeekly && (
        <>
          <ChoiceField
            form={form}
            name="weekdays"
            label={t("schedule.days")}
            options={weekdayOptions}
            isMultiple
            isRequired
          />
          <DateTimeField
            form={form}
            name="lastDate"
            label={t("schedule.lastDate")}
            mode="date"
            validate={validateLastDate}
          />
        </>
      )}
    </>
  );
}

function NewSessionForm({ batchOptions }) {
  const { t } = useTranslation();
  const { serverClock } = useApp();
  const showToast = useToast();
  const defaultStartAt = Math.ceil(serverClock.getTime() / START_TIME_STEP_MS) * START_TIME_STEP_MS;
  const confirmClashes = useClashConfirmation();
  const form = useServerForm(CREATE_SESSIONS, {
    defaultValues: {
      batchId: batchOptions.length === 1 ? batchOptions[0].value : null,
      subject: null,
      title: "",
      startAt: defaultStartAt,
      durationMin: String(DEFAULT_DURATION_MIN),
      isWeekly: false,
      weekdays: [],
      lastDate: defaultStartAt + DEFAULT_SERIES_DURATION_MS,
    },
    buildVariables,
    confirmValues: (values) => confirmClashes(buildVariables(values)),
    onSuccess({ addedCount = 1 }) {
      showToast(addedCount === 0 ? t("schedule.alreadyAdded") : t("schedule.added", { count: addedCount }));
      navigateBack();
    },
  });
  const batchId = useWatch({ control: form.control, name: "batchId" });

  function validateStartAt(startAt, { durationMin, isWeekly }) {
    const isOver = startAt + Number(durationMin) * MINUTE_MS < serverClock.getTime();
    return isOver && !isWeekly && t("errors.START_IN_PAST");
  }

  return (
    <FormScreen form={form} title={t("schedule.newClass")} submitLabel={t("schedule.add")}>
      <ChoiceField form={form} name="batchId" label={t("schedule.batch")} options={batchOptions} isRequired />
      <SessionFields form={form} batchId={batchId} validateStartAt={validateStartAt} />
      <SeriesFields form={form} />
    </FormScreen>
  );
}

export function NewSessionScreen() {
  const { t } = useTranslation();
  const batchQuery = useBatches();

  if (batchQuery.options.length > 0) {
    return <NewSessionForm batchOptions={batchQuery.options} />;
  }
  return (
    <Screen title={t("schedule.newClass")}>
      <QueryBoundary query={batchQuery}>{() => <NoBatchesState />}</QueryBoundary>
    </Screen>
  );
}
