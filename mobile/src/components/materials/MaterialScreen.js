import { router, useLocalSearchParams } from "expo-router";
import { useUser } from "../../hooks/useAccount.js";
import { DELETE_MATERIAL, useMaterial } from "../../hooks/coursework/materials.api.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { PdfViewer } from "../attachments/PdfViewer.js";
import { AppText, Card, IconButton, navigateBack, QueryBoundary, Screen, ScrollContent } from "../base/index.js";
import { VideoPlayer } from "../video/VideoPlayer.js";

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
  if (material.kind === "pdf") {
    return <PdfViewer url={material.fileUrl} />;
  }
  if (material.kind === "video") {
    // A replaced video starts from its beginning.
    return (
      <VideoPlayer
        key={material.updatedAt}
        url={material.fileUrl}
        positionKey={`material:${material.id}:${material.updatedAt}`}
      />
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
  const isTeacher = useUser().role === "teacher";
  const query = useMaterial(materialId);
  const material = query.data;
  return (
    <Screen
      title={material?.title ?? t("materials.title")}
      subtitle={material && `${material.subject} · ${formatDay(material.updatedAt)}`}
      headerRight={isTeacher && material && <MaterialActions material={material} />}
    >
      <QueryBoundary query={query}>{() => <MaterialContent material={material} query={query} />}</QueryBoundary>
    </Screen>
  );
}
