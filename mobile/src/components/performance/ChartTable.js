import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText, Button, Touchable } from "../base/index.js";

function TableRow({ cells, variant, onPress }) {
  const content = cells.map((cell, columnIndex) => (
    <AppText key={columnIndex} variant={variant} style={columnIndex === 0 ? styles.firstCell : styles.valueCell}>
      {cell}
    </AppText>
  ));
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

/** The table view under a chart. Each of `rows` is {key, cells, onPress}. */
export function ChartTable({ headings, rows }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={!isOpen && styles.collapsed}>
      <Button
        variant="text"
        isCompact
        icon={isOpen ? "chevron-up" : "chevron-down"}
        label={t(isOpen ? "chart.hideTable" : "chart.showTable")}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      />
      {isOpen && <TableRow cells={headings} variant="captionStrong" />}
      {isOpen &&
        rows.map(({ key, cells, onPress }) => (
          <TableRow key={key} cells={cells} variant="secondary" onPress={onPress} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  collapsed: { marginBottom: -spacing.md },
  toggle: { borderRadius: 0, borderTopWidth: 1, borderColor: colors.border },
  row: {
    ...layout.row,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  firstCell: { flex: 3 },
  valueCell: { flex: 1, textAlign: "right", fontVariant: ["tabular-nums"] },
});
