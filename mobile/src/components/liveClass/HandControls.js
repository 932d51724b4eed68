import { LIMITS } from "@frontbench/shared/limits.js";
import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useHandPhoto } from "../../hooks/hands/useHandPhoto.js";
import { useAdapters } from "../../hooks/useApp.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, radii, tones } from "../../theme/index.js";
import { Banner, Button } from "../base/index.js";
import { ScreenFooter } from "../base/Screen.js";
import { TextBox } from "../forms/index.js";
import { ToolButton } from "./ToolButton.js";

export function HandControls({ store, session, ownHand }) {
  const { t } = useTranslation();
  const { haptics, openSettings } = useAdapters();
  const insets = useSafeAreaInsets();
  const isJoined = useStore(store, (state) => state.isJoined);
  const areHandsPaused = useStore(store, (state) => state.areHandsPaused);
  const isMicrophoneRequested = useStore(store, (state) => state.isMicrophoneRequested);
  const { addPhoto, isCameraOpen, isCameraDenied } = useHandPhoto(store, session, ownHand);
  const { hand, handRaiseId } = ownHand;

  const createPressHandler = (runAction) => () => {
    Keyboard.dismiss();
    haptics.impactAsync("medium");
    runAction();
  };

  function getMainButtonProps() {
    if (ownHand.isSending) {
      return { label: t(isJoined ? "hand.sending" : "hand.waitingForNetwork"), isLoading: true };
    }
    if (hand?.speakerState === "speaking" && hand.spokeAt) {
      return {
        label: t("common.done"),
        icon: "checkmark",
        tone: "success",
        onPress: createPressHandler(ownHand.lowerHand),
      };
    }
    if (hand?.state === "raised") {
      return { label: t("hand.lower"), variant: "outlined", onPress: createPressHandler(ownHand.lowerHand) };
    }
    if (areHandsPaused) {
      return { label: t("hand.paused.title"), icon: "pause", tone: "neutral", disabled: true };
    }
    return { label: t("hand.raise"), icon: "hand-left", onPress: createPressHandler(ownHand.raiseHand) };
  }

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <ScreenFooter>
        {isCameraDenied && (
          <Banner
            tone="warning"
            text={t("photo.cameraDenied")}
            actionLabel={t("common.settings")}
            onAction={openSettings}
          />
        )}
        <View style={layout.row}>
          <TextBox
            label={t("hand.question")}
            placeholder={t("hand.question")}
            value={ownHand.questionText}
            onChangeText={ownHand.setQuestionText}
            maxLength={LIMITS.handTextLength}
            multiline
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            style={styles.questionBox}
          />
          {handRaiseId !== null && ownHand.hasUnsentText && (
            <Button label={t("hand.send")} onPress={createPressHandler(ownHand.sendText)} />
          )}
        </View>
        <View style={layout.row}>
          <Button style={styles.mainButton} {...getMainButtonProps()} />
          <ToolButton
            icon="camera-outline"
            caption={t(handRaiseId ? "hand.photo.add" : "hand.photo.raiseCaption")}
            label={t(handRaiseId ? "hand.photo.add" : "hand.photo.raise")}
            // The camera would put the app in the background, and so cut the microphone.
            disabled={isCameraOpen || isMicrophoneRequested || (areHandsPaused && !handRaiseId)}
            onPress={createPressHandler(addPhoto)}
            style={styles.photoButton}
          />
        </View>
      </ScreenFooter>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  questionBox: { flex: 1, minHeight: 48, maxHeight: 88 },
  mainButton: { flex: 1, minHeight: 56 },
  photoButton: { minWidth: 88, minHeight: 56, borderRadius: radii.control, backgroundColor: tones.primary.tint },
});
