import { useState } from "react";
import { useTranslation } from "../../hooks/useTranslation.js";
import { IconButton } from "./Button.js";
import { ChipGroup } from "./Chips.js";
import { Sheet } from "./Sheet.js";

/** A header button that opens `options` in a sheet. An undefined `value` means all batches. */
export function BatchFilterButton({ options, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isFiltered = value !== undefined;

  function selectBatch(batchId) {
    onChange(batchId);
    setIsOpen(false);
  }

  if (options.length < 2 && !isFiltered) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={isFiltered ? "funnel" : "funnel-outline"}
        tone={isFiltered ? "primary" : "neutral"}
        isTinted={isFiltered}
        label={t("common.filterByBatch")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t("common.filterByBatch")} onClose={() => setIsOpen(false)}>
        <ChipGroup
          options={[{ value: undefined, label: t("common.allBatches") }, ...options]}
          value={value}
          onChange={selectBatch}
        />
      </Sheet>
    </>
  );
}
