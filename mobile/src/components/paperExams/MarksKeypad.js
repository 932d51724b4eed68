// The system's number pad has no Next key on iOS and no key for an absence, and marks are typed for a whole class.

import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, radii, spacing, tones, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText, Icon, Touchable } from "../base/index.js";

const KEY_GAP = 6;

function Key({ label, text = label, icon, tone, variant = "bodyStrong", style, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.key, style]}>
      {icon ? (
        <Icon name={icon} size={24} />
      ) : (
        <AppText variant={variant} tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2} adjustsFontSizeToFit>
          {text}
        </AppText>
      )}
    </Touchable>
  );
}

export function MarksKeypad({ onCharacter, onDelete, onAbsent, onNext, onHide }) {
  const { t } = useTranslation();
  const renderCharacterKeys = (characters) =>
    [...characters].map((character) => (
      <Key
        key={character}
        label={character === "." ? t("question.decimalPoint") : character}
        text={character}
        variant="title"
        onPress={() => onCharacter(character)}
      />
    ));
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        {renderCharacterKeys("123")}
        <Key label={t("question.deleteCharacter")} icon="backspace-outline" onPress={onDelete} />
      </View>
      <View style={styles.row}>
        {renderCharacterKeys("456")}
        <Key label={t("analysis.absent")} tone="error" style={styles.absentKey} onPress={onAbsent} />
      </View>
      <View style={styles.row}>
        <View style={styles.lowerKeys}>
          <View style={styles.row}>{renderCharacterKeys("789")}</View>
          <View style={styles.row}>
            <Key label={t("paperExams.hideKeypad")} icon="chevron-down" onPress={onHide} />
            {renderCharacterKeys("0.")}
          </View>
        </View>
        <Key label={t("paperExams.next")} tone="inverse" style={styles.nextKey} onPress={onNext} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: "center",
    gap: KEY_GAP,
    padding: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { width: "100%", maxWidth: 480, flexDirection: "row", gap: KEY_GAP },
  lowerKeys: { flexGrow: 3, flexBasis: 2 * KEY_GAP, gap: KEY_GAP },
  key: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  absentKey: { backgroundColor: tones.error.tint },
  nextKey: { backgroundColor: colors.primary },
});
