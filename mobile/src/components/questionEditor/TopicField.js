import { TEST_LIMITS } from "@frontbench/shared/tests/tests.js";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { ChipGroup } from "../base/index.js";
import { TextField } from "../forms/index.js";

const MAX_SUGGESTION_COUNT = 6;

/** Suggests the topics of `otherQuestions`, because two spellings would split one topic's results. */
export function TopicField({ form, otherQuestions, ...fieldProps }) {
  const { t } = useTranslation();
  const topic = useWatch({ control: form.control, name: "topic" }).trim();
  const suggestions = [...new Set(otherQuestions.map((question) => question.topic.trim()).reverse())]
    .filter((otherTopic) => otherTopic !== topic && otherTopic.toLowerCase().includes(topic.toLowerCase()))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((value) => ({ value, label: value }));

  return (
    <View style={layout.stack}>
      <TextField form={form} hint={t("testEditor.topicHint")} maxLength={TEST_LIMITS.topicLength} {...fieldProps} />
      {suggestions.length > 0 && (
        <ChipGroup options={suggestions} value={topic} onChange={(value) => form.setValue("topic", value)} />
      )}
    </View>
  );
}
