import { DOUBT_AUTO_CLOSE_DAYS } from "@frontbench/shared/coursework.js";
import { router, useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { useUser } from "../../hooks/useAccount.js";
import { CLOSE_DOUBT, useDoubt } from "../../hooks/coursework/doubts.api.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { Banner, Button, QueryContent, Screen } from "../base/index.js";
import { DoubtAnswerForm } from "./DoubtAnswerForm.js";
import { DoubtThread } from "./DoubtThread.js";

function AnsweredDoubtActions({ doubt }) {
  const { t } = useTranslation();
  const closing = useServerMutation(CLOSE_DOUBT, {
    confirmation: { title: t("doubts.closeTitle"), message: t("doubts.closeMessage"), confirmLabel: t("doubts.close") },
  });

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
      <Button
        label={t("doubts.close")}
        isLoading={closing.isPending}
        onPress={() => closing.mutate(doubt.id)}
        style={layout.fill}
      />
    </View>
  );
}

function DoubtDetails({ query }) {
  const { t } = useTranslation();
  const isStudent = useUser().role === "student";
  const doubt = query.data;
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
            {isStudent && doubt.status === "open" && <Banner icon="time-outline" text={t("doubts.awaitingAnswer")} />}
            {doubt.status === "answered" && (
              <Banner tone="neutral" text={t("doubts.autoClose", { dayCount: DOUBT_AUTO_CLOSE_DAYS })} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

export function DoubtScreen() {
  const isTeacher = useUser().role === "teacher";
  const query = useDoubt(useLocalSearchParams().doubtId);
  const details = <DoubtDetails query={query} />;
  return isTeacher && query.data ? <DoubtAnswerForm doubt={query.data} fallback={details} /> : details;
}
