import { listFormulas } from "@frontbench/shared/tests/formulas.js";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useErrorText } from "../../hooks/useErrorText.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText, Button, IconButton, Sheet, ZoomableImage } from "../base/index.js";
import { Field, PhotoButtons, TextBox, useFormField } from "../forms/index.js";
import { FormulaText } from "../questions/FormulaText.js";

const TEX_COMMAND_PATTERN = /\\[a-z(]/i;

function useFormulaErrorText(text, { errors }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const error = errors.find(({ tex }) => listFormulas(text).includes(tex));
  return error && (error.command ? t("testEditor.unknownCommand", { command: error.command }) : getErrorText(error));
}

function FormulaPreview({ text, preview: { formulas, isUnavailable } }) {
  const { t } = useTranslation();
  if (listFormulas(text).length === 0) {
    return TEX_COMMAND_PATTERN.test(text) && <AppText variant="caption">{t("testEditor.delimiterHint")}</AppText>;
  }
  return (
    <View style={styles.preview}>
      <FormulaText text={text.trim()} formulas={formulas} />
      {isUnavailable && <AppText variant="caption">{t("testEditor.previewUnavailable")}</AppText>}
    </View>
  );
}

/**
 * A question, an option or an explanation: text with a live preview of its formulae, and one picture.
 * `editor` is {form, formulaInput, preview, images}. With `removal`, {label, onPress}, its sheet can also remove it.
 */
export function ContentField({
  editor,
  name,
  imageName,
  title,
  label,
  hint,
  validate,
  removal,
  style,
  inputStyle,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { form, formulaInput, preview, images } = editor;
  const { value: text, setValue: setText, setInput, errorText } = useFormField({ form, name, validate });
  const { value: image, setValue: setImage } = useFormField({ form, name: imageName });
  const formulaErrorText = useFormulaErrorText(text, preview);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  async function addImage(pickedFiles) {
    const [storedImage = image] = await images.storeImages(pickedFiles);
    setImage(storedImage);
    form.clearErrors(name);
    setIsSheetOpen(false);
  }

  return (
    <Field label={label} hint={hint} errorText={errorText ?? formulaErrorText} style={style}>
      <View>
        <TextBox
          ref={setInput}
          label={title}
          value={text}
          onChangeText={setText}
          hasError={Boolean(errorText ?? formulaErrorText)}
          multiline
          autoCorrect={false}
          style={[styles.input, inputStyle]}
          {...formulaInput.getInputProps(name)}
          {...inputProps}
        />
        <IconButton
          icon={removal ? "ellipsis-vertical" : "image-outline"}
          label={t(removal ? "testEditor.optionActions" : "testEditor.addPictureTo", { name: title })}
          onPress={openSheet}
          style={styles.cornerButton}
        />
      </View>
      {!formulaErrorText && <FormulaPreview text={text} preview={preview} />}
      {image && (
        <View>
          <ZoomableImage url={images.getImageUrl(image)} label={t("testEditor.photo")} style={styles.image} />
          <IconButton
            icon="trash-outline"
            label={t("testEditor.removePhoto")}
            tone="error"
            isTinted
            onPress={() => setImage(null)}
            style={styles.cornerButton}
          />
        </View>
      )}
      <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <Field label={t("testEditor.addPicture")}>
          <PhotoButtons onPick={addImage} />
        </Field>
        {removal && <Button icon="remove-circle-outline" variant="tinted" tone="error" isCompact {...removal} />}
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: TOUCH_TARGET_SIZE },
  cornerButton: { position: "absolute", top: 2, right: 2 },
  preview: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  image: { height: 140 },
});
