import { LIMITS } from "@frontbench/shared/limits.js";
import { hasRenameChain, listRenamedSubjects } from "@frontbench/shared/school/subjects.js";
import { View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { AppText, IconButton } from "../base/index.js";
import { Field, TextBox, useFormField } from "../forms/index.js";

function SubjectRow({ previousName, name, isRemovable, onChange }) {
  const { t } = useTranslation();
  const isRemoved = name === null;
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        {isRemoved ? (
          <AppText variant="secondary">{t("courses.removedSubject", { name: previousName })}</AppText>
        ) : (
          <TextBox
            label={t("courses.subjectName", { name: previousName })}
            value={name}
            onChangeText={onChange}
            autoCapitalize="words"
            maxLength={LIMITS.subjectLength}
          />
        )}
      </View>
      {isRemovable && (
        <IconButton
          icon={isRemoved ? "arrow-undo-outline" : "remove-circle-outline"}
          label={t(isRemoved ? "courses.keepSubject" : "people.removeNamed", { name: previousName })}
          onPress={() => onChange(isRemoved ? previousName : null)}
        />
      )}
    </View>
  );
}

/** The value holds only the user's own edits (see applySubjectEdits), so it still applies after a colleague's. */
export function SubjectEditsField({ form, course }) {
  const { t } = useTranslation();

  function validateEdits(subjectEdits) {
    const renames = listRenamedSubjects(course, subjectEdits);
    if (renames.some(({ name }) => name === "" || name.includes(","))) {
      return t("courses.oneSubjectPerBox");
    }
    return hasRenameChain(renames) && t("courses.renameChain");
  }

  const { value: edits, setValue, errorText } = useFormField({ form, name: "subjectEdits", validate: validateEdits });

  function renderRow(previousName, isRemovable) {
    const ownEdit = edits.find((edit) => edit.previousName === previousName);
    const otherEdits = edits.filter((edit) => edit !== ownEdit);
    return (
      <SubjectRow
        key={previousName}
        previousName={previousName}
        name={ownEdit ? ownEdit.name : previousName}
        isRemovable={isRemovable}
        onChange={(name) => setValue(name === previousName ? otherEdits : [...otherEdits, { previousName, name }])}
      />
    );
  }

  return (
    <>
      <Field label={t("courses.subjects")} hint={t("courses.renameHint")} errorText={errorText}>
        {course.subjects.map((subject) => renderRow(subject, true))}
      </Field>
      {course.formerSubjects.length > 0 && (
        <Field label={t("courses.formerSubjects")} hint={t("courses.formerSubjectsHint")}>
          {course.formerSubjects.map((subject) => renderRow(subject, false))}
        </Field>
      )}
    </>
  );
}
