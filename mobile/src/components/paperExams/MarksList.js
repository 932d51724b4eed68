import { ABSENT } from "@frontbench/shared/results/paperExams.js";
import { memo, useEffect, useRef } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { useStableCallback } from "../../hooks/useStableCallback.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing, tones } from "../../theme/index.js";
import { AppText, EmptyState, Touchable } from "../base/index.js";
import { useRefreshControl } from "../base/QueryContent.js";
import { describeStudent, formatMarksEntry } from "../results/resultText.js";

const ROW_HEIGHT = 56;

function describeRow(translator, { student, isChanged, isValid, totalMarks }) {
  const { t } = translator;
  if (!isValid) {
    return t("paperExams.invalidMarks", { total: totalMarks });
  }
  if (isChanged && student.marks !== null) {
    return t("paperExams.savedAs", { marks: formatMarksEntry(translator, student.marks) });
  }
  return student.isOptional ? t("paperExams.optional") : describeStudent(translator, student);
}

const MarksRow = memo(function MarksRow({ index, height, isSelected, onSelect, ...row }) {
  const translator = useTranslation();
  const { student, entry, isValid } = row;
  const text = entry === ABSENT ? translator.t("analysis.absent") : row.text;
  const Container = onSelect ? Touchable : View;
  return (
    <Container
      accessible
      aria-selected={isSelected}
      {...(onSelect && { onPress: () => onSelect(student.id) })}
      style={[styles.row, { height }, isSelected && styles.selectedRow]}
    >
      <AppText variant="caption" style={styles.number}>
        {`${index + 1}.`}
      </AppText>
      <View style={layout.fill}>
        <AppText variant={isSelected ? "bodyStrong" : "body"} numberOfLines={1}>
          {student.name}
        </AppText>
        <AppText variant="caption" tone={isValid ? "neutral" : "error"} numberOfLines={1}>
          {describeRow(translator, row)}
        </AppText>
      </View>
      <View style={[styles.box, isSelected && styles.selectedBox, !isValid && styles.invalidBox]}>
        <AppText
          variant={entry === ABSENT ? "captionStrong" : "heading"}
          tone={entry === ABSENT || !isValid ? "error" : undefined}
        >
          {text}
        </AppText>
      </View>
    </Container>
  );
});

/** The class list, which keeps the selected row in view. Without `onSelect` it is read-only. */
export function MarksList({ query, rows, selectedIndex, onSelect }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const height = ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale);

  const showSelectedRow = useStableCallback(() => {
    if (selectedIndex >= 0) {
      listRef.current.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
    }
  });
  useEffect(showSelectedRow, [showSelectedRow, selectedIndex]);

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.student.id}
      getItemLayout={(_rows, index) => ({ index, length: height, offset: index * height })}
      renderItem={({ item, index }) => (
        <MarksRow
          {...item}
          index={index}
          height={height}
          totalMarks={query.data.totalMarks}
          isSelected={index === selectedIndex}
          onSelect={onSelect}
        />
      )}
      ListEmptyComponent={<EmptyState icon="people-outline" title={t("paperExams.noStudents")} />}
      onLayout={showSelectedRow}
      refreshControl={useRefreshControl(query)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...layout.content, padding: 0, gap: 0 },
  row: {
    ...layout.row,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedRow: { backgroundColor: colors.primaryTint },
  number: { minWidth: 20 },
  box: {
    minWidth: 72,
    minHeight: 40,
    paddingHorizontal: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  selectedBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: tones.error.color },
});
