import { LIMITS } from "@frontbench/shared/limits.js";
import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useAdapters } from "../../hooks/useApp.js";
import { useOwnHand } from "../../hooks/hands/useOwnHand.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { Button } from "../base/index.js";
import { ScreenFooter } from "../base/Screen.js";
import { TextBox } from "../forms/index.js";

export function HandControls({ store }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const insets = useSafeAreaInsets();
  const isJoined = useStore(store, (state) => state.isJoined);
  const areHandsPaused = useStore(store, (state) => state.areHandsPaused);
  const { hand, questionText, setQuestionText, hasUnsentEdit, raiseMutation, editMutation, lowerMutation } =
    useOwnHand(store);

  function startMutation(mutation) {
    Keyboard.dismiss();
    haptics.impactAsync("medium");
    mutation.mutate(questionText);
  }

  function getMainButtonProps() {
    if (raiseMutation.isPending || lowerMutation.isPending) {
      return { label: t(isJoined ? "hand.sending" : "hand.waitingForNetwork"), isLoading: true };
    }
    if (hand?.speakerState === "speaking") {
      return {
        label: t("common.done"),
        icon: "checkmark",
        tone: "success",
        onPress: () => startMutation(lowerMutation),
      };
    }
    if (hand?.state === "raised") {
      return { label: t("hand.lower"), variant: "outlined", onPress: () => startMutation(lowerMutation) };
    }
    if (areHandsPaused) {
      return { label: t("hand.paused.title"), icon: "pause", tone: "neutral", disabled: true };
    }
    return { label: t("hand.raise"), icon: "hand-left", onPress: () => startMutation(raiseMutation) };
  }

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <ScreenFooter>
        <View style={layout.row}>
          <TextBox
            label={t("hand.question")}
            placeholder={t("hand.question")}
            value={questionText}
            onChangeText={setQuestionText}
            maxLength={LIMITS.handTextLength}
            multiline
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            style={styles.questionBox}
          />
          {hasUnsentEdit && (
            <Button
              label={t("hand.send")}
              isLoading={editMutation.isPending}
              onPress={() => startMutation(editMutation)}
            />
          )}
        </View>
        <Button style={styles.mainButton} {...getMainButtonProps()} />
      </ScreenFooter>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  questionBox: { flex: 1, minHeight: 48, maxHeight: 88 },
  mainButton: { minHeight: 64 },
});
