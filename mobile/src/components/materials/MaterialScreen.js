import { useLocalSearchParams } from "expo-router";
import { DELETE_MATERIAL, useMaterial } from "../../hooks/coursework/materials.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { createMaterialItem, getMediaItemId } from "../../services/video/mediaItems.js";
import { AppText, Card, ItemActions, Screen, ScrollContent } from "../base/index.js";
import { ScreenFooter } from "../base/Screen.js";
import { DownloadControls } from "../downloads/DownloadControls.js";
import { MediaTitle } from "../downloads/MediaTitle.js";
import { DownloadBoundary, MediaViewer } from "../downloads/MediaViewer.js";

function MaterialActions({ material }) {
  const { t } = useTranslation();
  const confirmation = {
    title: t("materials.deleteTitle"),
    message: t("materials.deleteMessage", { title: material.title }),
    confirmLabel: t("common.delete"),
  };
  return (
    <ItemActions
      id={material.id}
      editLabel={t("materials.edit")}
      editPath={`/materials/${material.id}/edit`}
      deleteMutation={DELETE_MATERIAL}
      confirmation={confirmation}
    />
  );
}

function MaterialContent({ material, query }) {
  const item = createMaterialItem(material);
  if (item) {
    return (
      <>
        <MediaTitle title={material.title} />
        <MediaViewer item={item} onRetry={query.refetch} />
        <ScreenFooter>
          <DownloadControls item={item} />
        </ScreenFooter>
      </>
    );
  }
  return (
    <ScrollContent query={query}>
      <Card title={material.title}>
        <AppText selectable>{material.noteText}</AppText>
      </Card>
    </ScrollContent>
  );
}

export function MaterialScreen() {
  const { t, formatDay } = useTranslation();
  const { materialId } = useLocalSearchParams();
  const query = useMaterial(materialId);
  const material = query.data;
  return (
    <Screen
      title={material?.subject ?? t("materials.title")}
      subtitle={material && formatDay(material.updatedAt)}
      headerRight={material?.canEdit && <MaterialActions material={material} />}
    >
      <DownloadBoundary query={query} itemId={getMediaItemId("material", materialId)}>
        {() => <MaterialContent material={material} query={query} />}
      </DownloadBoundary>
    </Screen>
  );
}
