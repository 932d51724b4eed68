// `performance` is the result of useStudentPerformance or useBatchPerformance.

import { DAY_COUNTS_BY_PERIOD } from "@frontbench/shared/results/performance.js";
import { useState } from "react";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, ChipGroup, EmptyState, IconButton, Sheet } from "../base/index.js";
import { Field } from "../forms/index.js";

export function listPeriodOptions(t) {
  return Object.keys(DAY_COUNTS_BY_PERIOD).map((value) => ({ value, label: t(`periods.${value}`) }));
}

export function FilterButton({ performance: { filter, isFiltered, subjects, setFilter, clearFilter } }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const subjectOptions = [
    { value: undefined, label: t("performance.allSubjects") },
    ...subjects.map((subject) => ({ value: subject, label: subject })),
  ];
  if (subjects.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={isFiltered ? "funnel" : "funnel-outline"}
        tone={isFiltered ? "primary" : "neutral"}
        isTinted={isFiltered}
        label={t("performance.filter")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t("performance.filter")} onClose={() => setIsOpen(false)}>
        <Field label={t("performance.subject")}>
          <ChipGroup
            options={subjectOptions}
            value={filter.subject}
            onChange={(subject) => setFilter({ ...filter, subject })}
          />
        </Field>
        <Field label={t("performance.period")}>
          <ChipGroup
            options={listPeriodOptions(t)}
            value={filter.period}
            onChange={(period) => setFilter({ ...filter, period })}
          />
        </Field>
        <Button label={t("common.done")} onPress={() => setIsOpen(false)} />
        <Button variant="text" label={t("performance.clearFilter")} disabled={!isFiltered} onPress={clearFilter} />
      </Sheet>
    </>
  );
}

/** Shows `message`, unless the filter is the reason that there are no results. */
export function NoResultsState({ performance: { isFiltered, clearFilter }, message }) {
  const { t } = useTranslation();
  return isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      tone="tests"
      title={t("performance.noMatches")}
      actionLabel={t("performance.clearFilter")}
      onAction={clearFilter}
    />
  ) : (
    <EmptyState icon="trending-up" tone="tests" title={t("performance.emptyTitle")} message={message} />
  );
}
