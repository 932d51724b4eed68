import { LIMITS } from "@frontbench/shared/limits.js";
import { useState } from "react";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Banner, Card } from "../base/index.js";

function SkippedTexts({ texts }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Banner
        text={t("questionImport.skippedTexts")}
        actionLabel={t(isExpanded ? "questionImport.hide" : "questionImport.show")}
        onAction={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Card>
          <AppText variant="secondary">{texts.join("\n")}</AppText>
        </Card>
      )}
    </>
  );
}

/** What the file holds besides its questions, and why some of those are not selected. */
export function ImportNotices({
  preview: { ignoredHeadings, unreadSheetNames, skippedTexts },
  selection: { items, capacity },
}) {
  const { t } = useTranslation();
  const countItems = (...statuses) => items.filter((item) => statuses.includes(item.status)).length;
  return (
    <>
      {countItems("duplicate") > 0 && (
        <Banner text={t("questionImport.alreadyAdded", { count: countItems("duplicate") })} />
      )}
      {countItems("new", "needsKey") > capacity && (
        <Banner tone="warning" text={t("questionImport.overCapacity", { limit: LIMITS.questionsPerTest, capacity })} />
      )}
      {unreadSheetNames.length > 0 && (
        <Banner tone="warning" text={t("imports.unreadSheets", { names: unreadSheetNames.join(", ") })} />
      )}
      {ignoredHeadings.length > 0 && (
        <Banner text={t("questionImport.ignoredColumns", { headings: ignoredHeadings.join(", ") })} />
      )}
      {skippedTexts.length > 0 && <SkippedTexts texts={skippedTexts} />}
    </>
  );
}
