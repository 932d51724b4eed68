import { ScrollView, StyleSheet, View } from "react-native";
import { colors, layout, radii, spacing, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText } from "./AppText.js";
import { Touchable } from "./Touchable.js";

function Chip({ label, leading, isSelected, ...props }) {
  return (
    <Touchable
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, leading && styles.chipWithLeading, isSelected && styles.selectedChip]}
      {...props}
    >
      {leading}
      <AppText
        variant={isSelected ? "bodyStrong" : "body"}
        tone={isSelected ? "inverse" : undefined}
        numberOfLines={1}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function Chips({ options, value, onChange, isMultiple = false }) {
  function toggleValue(optionValue) {
    return value.includes(optionValue) ? value.filter((item) => item !== optionValue) : [...value, optionValue];
  }

  return options.map((option) => (
    <Chip
      key={String(option.value)}
      role={isMultiple ? "checkbox" : "radio"}
      label={option.label}
      leading={option.leading}
      isSelected={isMultiple ? value.includes(option.value) : value === option.value}
      onPress={() => onChange(isMultiple ? toggleValue(option.value) : option.value)}
    />
  ));
}

/** Chips that wrap. Each of `options` is {value, label}; with `isMultiple`, `value` is an array. */
export function ChipGroup(props) {
  return (
    <View style={layout.wrappingRow}>
      <Chips {...props} />
    </View>
  );
}

/** ChipGroup as one scrolling line under the header, for a list's filter. */
export function ChipBar(props) {
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.barContent}
      >
        <Chips {...props} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...layout.row,
    justifyContent: "center",
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: 280,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chipWithLeading: { paddingLeft: spacing.sm },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  bar: { width: "100%", maxWidth: layout.content.maxWidth, alignSelf: "center" },
  barContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
