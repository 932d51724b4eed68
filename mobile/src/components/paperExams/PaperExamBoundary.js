import { useLocalSearchParams } from "expo-router";
import { usePaperExam } from "../../hooks/results/paperExams.api.js";
import { useMarksDrafts } from "../../hooks/results/useMarksDraft.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { hasReadableData } from "../../services/queryCache.js";
import { QueryBoundary, Screen, Skeleton } from "../base/index.js";

/** Renders `children(exam, query)`, a whole screen, once the route's exam and the typed marks have loaded. */
export function PaperExamBoundary({ children }) {
  const { t } = useTranslation();
  const query = usePaperExam(useLocalSearchParams().examId);
  const { isRestored } = useMarksDrafts();
  if (isRestored && hasReadableData(query)) {
    return children(query.data, query);
  }
  return (
    <Screen title={t("result.paperExam")}>
      <QueryBoundary query={query}>{() => <Skeleton />}</QueryBoundary>
    </Screen>
  );
}
