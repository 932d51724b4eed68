// The inputs that complete an imported question. `onChange` receives the changed fields of its key.

import {
  formatNumericAnswer,
  isValidAnswerRange,
  parseNumericAnswer,
} from "@frontbench/shared/tests/numericAnswers.js";
import { useState } from "react";
import { Platform } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button } from "../base/index.js";
import { Field, SwitchRow, TextBox } from "../forms/index.js";
import { SelectableOptions } from "../questions/QuestionAnswers.js";

export function ChoiceKeyInput({ question, formulas, onChange }) {
  const { t } = useTranslation();
  const { correct } = question;
  return (
    <>
      <SelectableOptions
        question={question}
        formulas={formulas}
        answer={correct}
        onChange={(indexes) => onChange({ correct: indexes })}
      />
      {correct.length > 0 && (
        <>
          <SwitchRow
            label={t("questionImport.severalCorrect")}
            value={question.isMultiSelect}
            onChange={(isMultiSelect) => onChange({ isMultiSelect, correct: correct.length > 1 ? [] : correct })}
          />
          <Button
            label={t("questionImport.leaveOut")}
            variant="text"
            isCompact
            onPress={() => onChange({ correct: [] })}
          />
        </>
      )}
    </>
  );
}

export function NumericKeyInput({ question: { correctRange }, onChange }) {
  const { t } = useTranslation();
  const [text, setText] = useState(correctRange ? formatNumericAnswer(correctRange.min) : "");
  const label = t("questionImport.numericKey");
  // A sign or a point alone is the start of a number.
  const hasError = !correctRange && /[^-.]/.test(text);

  function changeText(nextText) {
    const value = parseNumericAnswer(nextText);
    const range = { min: value, max: value };
    setText(nextText);
    onChange({ correctRange: isValidAnswerRange(range) ? range : null });
  }

  return (
    <Field label={label} errorText={hasError ? t("questionImport.numericKeyInvalid") : undefined}>
      <TextBox
        label={label}
        value={text}
        onChangeText={changeText}
        hasError={hasError}
        keyboardType={Platform.select({ ios: "numbers-and-punctuation", default: "numeric" })}
      />
    </Field>
  );
}
