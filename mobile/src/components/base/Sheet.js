import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { useIsFocused } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useHardwareBack } from "../../hooks/useHardwareBack.js";
import { useStableCallback } from "../../hooks/useStableCallback.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing } from "../../theme/index.js";
import { AppText } from "./AppText.js";
import { IconButton } from "./Button.js";

function SheetBackdrop(props) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />;
}

function OpenSheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const closeSheet = useStableCallback(() => onClose());
  useHardwareBack(closeSheet);

  return (
    <Portal>
      <BottomSheet
        // An accessible container would hide its content from VoiceOver.
        accessible={false}
        enablePanDownToClose
        topInset={insets.top + spacing.xl}
        backdropComponent={SheetBackdrop}
        handleIndicatorStyle={styles.handle}
        onClose={closeSheet}
      >
        <BottomSheetScrollView>
          <View aria-modal style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            <View style={layout.row}>
              <AppText variant="heading" role="heading" style={layout.fill}>
                {title}
              </AppText>
              <IconButton icon="close" label={t("common.close")} onPress={closeSheet} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

/** A bottom sheet above the tabs, sized to its content. A swipe, the backdrop and Android back call `onClose`. */
export function Sheet({ isOpen, ...props }) {
  const isFocused = useIsFocused();
  return isOpen && isFocused ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  handle: { backgroundColor: colors.controlBorder },
  content: { ...layout.content, paddingTop: 0 },
});
