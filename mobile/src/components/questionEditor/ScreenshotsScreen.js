import { LIMITS } from "@frontbench/shared/limits.js";
import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useImagePicker } from "../../hooks/files/useImagePicker.js";
import { useSectionOptions } from "../../hooks/tests/useDraftBatch.js";
import { useDraftImages } from "../../hooks/tests/useDraftImages.js";
import { useAdapters } from "../../hooks/useApp.js";
import { useStableCallback } from "../../hooks/useStableCallback.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { createScreenshotQuestion, findQuestionViolations } from "../../services/tests/testValues.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, Button, ChipGroup, EmptyState, navigateBack, Screen } from "../base/index.js";
import { Field } from "../forms/index.js";
import { TestDraftBoundary } from "../testEditor/TestDraftBoundary.js";
import { AnswerKeyRow } from "./AnswerKeyRow.js";

// Android's photo picker refuses a higher limit.
const MAX_PICKED_IMAGE_COUNT = 100;

const renderScrollView = (props) => <KeyboardAwareScrollView {...props} bottomOffset={spacing.xl} />;

/** Each picked image becomes a question, and one grid takes all of their answer keys. */
function ScreenshotQuestions({ draft }) {
  const { t } = useTranslation();
  const { createUuid } = useAdapters();
  const { pickImages } = useImagePicker();
  const { getImageUrl, storeImages } = useDraftImages(draft);
  const [subject, setSubject] = useState(null);
  const [isAdding, setIsAdding] = useState(false);
  const sectionOptions = useSectionOptions(draft.values, null);
  const updateQuestion = useStableCallback(draft.updateQuestion);
  const { questions } = draft.values;
  const freeCount = LIMITS.questionsPerTest - questions.length;
  const screenshots = questions.filter((question) => question.image && question.text.trim() === "");
  const keyCount = screenshots.filter((question) => findQuestionViolations(question).length === 0).length;
  const hasScreenshots = screenshots.length > 0;

  async function addScreenshots() {
    setIsAdding(true);
    const images = await storeImages(await pickImages({ limit: Math.min(freeCount, MAX_PICKED_IMAGE_COUNT) }));
    const newQuestions = images.map((image) =>
      createScreenshotQuestion(draft.values, { key: createUuid(), image, subject }),
    );
    if (newQuestions.length > 0) {
      draft.updateQuestions((list) => list.push(...newQuestions));
    }
    setIsAdding(false);
  }

  const header = (
    <View style={layout.stack}>
      {sectionOptions.length > 1 && (
        <Field label={t("screenshots.subject")}>
          <ChipGroup options={sectionOptions} value={subject} onChange={setSubject} />
        </Field>
      )}
      {hasScreenshots && <AppText variant="secondary">{t("screenshots.keyHint")}</AppText>}
    </View>
  );
  const footer = (
    <View style={layout.row}>
      <Button
        label={t(hasScreenshots ? "screenshots.addMore" : "screenshots.choose")}
        icon="images-outline"
        variant={hasScreenshots ? "outlined" : "solid"}
        isLoading={isAdding}
        disabled={freeCount <= 0}
        onPress={addScreenshots}
        style={layout.fill}
      />
      {hasScreenshots && (
        <Button label={t("common.done")} disabled={isAdding} onPress={navigateBack} style={layout.fill} />
      )}
    </View>
  );
  return (
    <Screen
      title={t("screenshots.title")}
      subtitle={
        hasScreenshots ? t("screenshots.keyCount", { keyCount, total: screenshots.length }) : draft.values.title
      }
      footer={footer}
    >
      <FlatList
        data={screenshots}
        renderItem={({ item }) => (
          <AnswerKeyRow
            question={item}
            questionIndex={questions.indexOf(item)}
            imageUrl={getImageUrl(item.image)}
            onChange={updateQuestion}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="images-outline"
            tone="tests"
            title={t("screenshots.emptyTitle")}
            message={t("screenshots.emptyMessage")}
          />
        }
        renderScrollComponent={renderScrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

export function ScreenshotsScreen() {
  return <TestDraftBoundary>{(draft) => <ScreenshotQuestions draft={draft} />}</TestDraftBoundary>;
}

const styles = StyleSheet.create({
  content: { ...layout.content, gap: spacing.sm },
});
