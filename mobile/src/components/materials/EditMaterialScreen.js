import { useLocalSearchParams } from "expo-router";
import { useMaterial } from "../../hooks/coursework/materials.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { QueryBoundary, Screen } from "../base/index.js";
import { EditMaterialForm } from "./MaterialForm.js";

export function EditMaterialScreen() {
  const { t } = useTranslation();
  const { materialId } = useLocalSearchParams();
  const query = useMaterial(materialId);
  if (query.data) {
    return <EditMaterialForm material={query.data} />;
  }
  return (
    <Screen title={t("materials.edit")}>
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </Screen>
  );
}
