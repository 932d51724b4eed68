import { useLocalSearchParams } from "expo-router";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { QueryBoundary, Screen } from "../base/index.js";
import { MaterialForm } from "./MaterialForm.js";

export function EditMaterialScreen() {
  const { t } = useTranslation();
  const { materialId } = useLocalSearchParams();
  const query = useApiQuery(`/materials/${materialId}`);
  if (query.data) {
    return <MaterialForm material={query.data} />;
  }
  return (
    <Screen title={t("materials.edit")}>
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </Screen>
  );
}
