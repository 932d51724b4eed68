import { useState } from "react";
import { useFormState } from "react-hook-form";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView, useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLeaveConfirmation } from "../../hooks/forms/useLeaveConfirmation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../theme/index.js";
import { Banner, Button, ProgressBar } from "../base/index.js";
import { Screen, ScreenFooter } from "../base/Screen.js";

/**
 * A screen for the result of useRequestForm, useServerForm or useEditForm.
 * The submit button stays above the keyboard, unless a `keyboardAccessory` takes its place while the user types.
 * Leaving with unsaved input asks first; a form that stores its own draft passes `confirmsDiscard={false}`.
 */
export function FormScreen({
  form,
  submitLabel,
  isSubmitDisabled,
  confirmsDiscard = true,
  keyboardAccessory,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  const { isDirty, errors } = useFormState({ control: form.control });
  const errorText = Object.keys(errors).length > 0 ? t("form.checkFields") : form.errorText;

  const discardConfirmation = {
    title: t("form.discardTitle"),
    message: t("form.discardMessage"),
    confirmLabel: t("form.discard"),
    cancelLabel: t("form.keepEditing"),
  };
  const stopConfirmation = {
    title: t("save.pendingTitle"),
    message: t("save.pendingMessage"),
    confirmLabel: t("save.stop"),
    cancelLabel: t("save.wait"),
    onLeave: form.cancelWrite,
  };
  const isGuarded = form.isLocked || (confirmsDiscard && isDirty);
  useLeaveConfirmation(isGuarded, form.isLocked ? stopConfirmation : discardConfirmation, form.isCompleting);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>
          {form.uploadProgress > 0 && <ProgressBar fraction={form.uploadProgress} label={t("attachments.uploading")} />}
          {form.isUnconfirmed && <Banner tone="warning" text={t("save.unconfirmed")} />}
          {errorText && <Banner tone="error" text={errorText} />}
          {keyboardAccessory}
          {!(keyboardAccessory && isKeyboardVisible) && (
            <Button
              label={submitLabel}
              isLoading={form.isSubmitting}
              disabled={isSubmitDisabled}
              onPress={form.submit}
            />
          )}
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.content, gap: spacing.lg },
});
