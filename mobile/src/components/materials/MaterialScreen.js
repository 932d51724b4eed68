import { router, useLocalSearchParams } from "expo-router";
import { useUser } from "../../hooks/useAccount.js";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { PdfViewer } from "../attachments/PdfViewer.js";
import { AppText, Card, IconButton, navigateBack, QueryBoundary, Screen, ScrollContent } from "../base/index.js";
import { VideoPlayer } from "../video/VideoPlayer.js";

function MaterialActions({ material }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const deletion = useApiMutation((httpClient) => httpClient.delete(`/materials/${material.id}`), {
    onSuccess: navigateBack,
  });

  async function deleteMaterial() {
    const confirmation = {
      title: t("materials.deleteTitle"),
      message: t("materials.deleteMessage", { title: material.title }),
      confirmLabel: t("common.delete"),
    };
    if (await requestConfirmation(confirmation)) {
      deletion.mutate();
    }
  }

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
        onPress={deleteMaterial}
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
  const query = useApiQuery(`/materials/${materialId}`);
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
