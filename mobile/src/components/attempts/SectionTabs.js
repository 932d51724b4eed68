import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useLocalAttempt } from "../../hooks/attempts/useAttempts.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { getAnswer } from "../../services/attempts/localAttempt.js";
import { colors, spacing, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText, Touchable } from "../base/index.js";

function SectionTab({ attemptId, section, questions, isSelected, scrollViewRef, onPress }) {
  const { t } = useTranslation();
  const [offsetX, setOffsetX] = useState(0);
  const questionCount = questions.length;
  const answeredCount = useLocalAttempt(
    attemptId,
    (attempt) => questions.filter((question) => getAnswer(attempt, question.id).selection.length > 0).length,
  );

  // Many subjects, or large text, make the row wider than the screen.
  useEffect(() => {
    if (isSelected) {
      scrollViewRef.current.scrollTo({ x: Math.max(0, offsetX - TOUCH_TARGET_SIZE) });
    }
  }, [isSelected, offsetX, scrollViewRef]);

  return (
    <Touchable
      role="tab"
      aria-label={`${section}, ${t("monitor.answeredCount", { answeredCount, questionCount })}`}
      aria-selected={isSelected}
      onPress={onPress}
      onLayout={({ nativeEvent }) => setOffsetX(nativeEvent.layout.x)}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <AppText variant="secondary" tone={isSelected ? "primary" : "neutral"} style={styles.name}>
        {section}
      </AppText>
      <AppText variant="caption">{`${answeredCount}/${questionCount}`}</AppText>
    </Touchable>
  );
}

/** One tab for each subject of a mixed test, with how much of it is answered. A test of one subject has none. */
export function SectionTabs({ attemptId, questions, selectedSection, onSelect }) {
  const scrollViewRef = useRef(null);
  const sections = [...new Set(questions.map((question) => question.section))];
  if (sections.length < 2) {
    return null;
  }
  return (
    <View role="tablist" style={styles.tabs}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {sections.map((section) => (
          <SectionTab
            key={section}
            attemptId={attemptId}
            section={section}
            questions={questions.filter((question) => question.section === section)}
            isSelected={section === selectedSection}
            scrollViewRef={scrollViewRef}
            onPress={() => onSelect(section)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: TOUCH_TARGET_SIZE,
    paddingTop: 3,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 3,
    borderColor: colors.surface,
  },
  selectedTab: { borderColor: colors.primary },
  name: { fontWeight: "600" },
});
