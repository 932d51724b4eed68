import { DOUBT_AUTO_CLOSE_DAYS } from "@frontbench/shared/coursework.js";
import { router, useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { useUser } from "../../hooks/useAccount.js";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { Banner, Button, QueryContent, Screen } from "../base/index.js";
import { DoubtAnswerForm } from "./DoubtAnswerForm.js";
import { DoubtThread } from "./DoubtThread.js";

function AnsweredDoubtActions({ doubt }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const closing = useApiMutation((httpClient) => httpClient.post(`/doubts/${doubt.id}/close`));

  async function closeDoubt() {
    const confirmation = {
      title: t("doubts.closeTitle"),
      message: t("doubts.closeMessage"),
      confirmLabel: t("doubts.close"),
    };
    if (await requestConfirmation(confirmation)) {
      closing.mutate();
    }
  }

  return (
    <View style={layout.row}>
      {doubt.reopenedAt === null && (
        <Button
          label={t("doubts.reopen")}
          variant="outlined"
          onPress={() => router.push(`/doubts/${doubt.id}/reopen`)}
          style={layout.fill}
        />
      )}
      <Button label={t("doubts.close")} isLoading={closing.isPending} onPress={closeDoubt} style={layout.fill} />
    </View>
  );
}

export function DoubtScreen() {
  const { t } = useTranslation();
  const { doubtId } = useLocalSearchParams();
  const isStudent = useUser().role === "student";
  const query = useApiQuery(`/doubts/${doubtId}`);
  const doubt = query.data;

  if (!isStudent && doubt?.status === "open") {
    return <DoubtAnswerForm doubt={doubt} />;
  }
  return (
    <Screen
      title={t("doubts.doubt")}
      subtitle={isStudent ? null : doubt?.studentName}
      footer={isStudent && doubt?.status === "answered" && <AnsweredDoubtActions doubt={doubt} />}
    >
      <QueryContent query={query}>
        {() => (
          <>
            <DoubtThread doubt={doubt} />
            {doubt.status === "open" && <Banner icon="time-outline" text={t("doubts.awaitingAnswer")} />}
            {doubt.status === "answered" && (
              <Banner tone="neutral" text={t("doubts.autoClose", { dayCount: DOUBT_AUTO_CLOSE_DAYS })} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
