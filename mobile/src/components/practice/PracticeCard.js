import { router } from "expo-router";
import { View } from "react-native";
import { useUser } from "../../hooks/useAccount.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { AppText, Button, Card, ProgressBar } from "../base/index.js";
import { describeCorrectedMistakes } from "../results/resultText.js";

/** `summary` is a student's performance under `filter`. Renders nothing for a student with no mistakes. */
export function PracticeCard({ summary: { studentId, practice, duePracticeCount }, filter }) {
  const translator = useTranslation();
  const { t } = translator;
  const canPractise = useUser().role === "student" && duePracticeCount > 0;
  const openPath = (pathname) => router.push({ pathname, params: filter });
  if (practice.mistakeCount === 0) {
    return null;
  }
  return (
    <Card icon="barbell-outline" tone="success" title={describeCorrectedMistakes(translator, practice)}>
      <View aria-hidden>
        <ProgressBar fraction={practice.correctedCount / practice.mistakeCount} tone="success" />
      </View>
      <AppText variant="secondary">
        {`${t("practice.dueSentence", { count: duePracticeCount })} ${t("practice.rule")}`}
      </AppText>
      <View style={layout.row}>
        <Button
          variant="tinted"
          isCompact
          label={t("practice.openMistakes")}
          onPress={() => openPath(`/students/${studentId}/missed-questions`)}
          style={layout.fill}
        />
        {canPractise && (
          <Button isCompact label={t("practice.startAll")} onPress={() => openPath("/practice")} style={layout.fill} />
        )}
      </View>
    </Card>
  );
}
