import { router, useLocalSearchParams } from "expo-router";
import { DELETE_MATERIAL, useMaterial } from "../../hooks/coursework/materials.api.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { createMaterialItem, getMediaItemId } from "../../services/video/mediaItems.js";
import { AppText, Card, IconButton, navigateBack, Screen, ScrollContent } from "../base/index.js";
import { ScreenFooter } from "../base/Screen.js";
import { DownloadControls } from "../downloads/DownloadControls.js";
import { MediaTitle } from "../downloads/MediaTitle.js";
import { DownloadBoundary, MediaViewer } from "../downloads/MediaViewer.js";

function MaterialActions({ material }) {
  const { t } = useTranslation();
  const deletion = useServerMutation(DELETE_MATERIAL, {
    confirmation: {
      title: t("materials.deleteTitle"),
      message: t("materials.deleteMessage", { title: material.title }),
      confirmLabel: t("common.delete"),
    },
    onSuccess: navigateBack,
  });

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t("materials.edit")}
        onPress={() => router.push(`/materials/${material.id}/edit`)}
      />
      <IconButton
        icon="trash-outline"
        tone="error"
        label={t("common.delete")}
        disabled={deletion.isPending}
        onPress={() => deletion.mutate(material.id)}
      />
    </>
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
