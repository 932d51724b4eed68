import { useRetainedFeeDues } from "../../hooks/fees/fees.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Banner, PagedList, Screen } from "../base/index.js";
import { FeeDueRow } from "./FeeDueRow.js";

export function RetainedReceiptsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("fees.earlierReceipts")}>
      <PagedList
        query={useRetainedFeeDues()}
        header={<Banner tone="fees" text={t("fees.earlierReceiptsNote")} />}
        renderItem={(feeDue) => <FeeDueRow feeDue={feeDue} />}
      />
    </Screen>
  );
}
