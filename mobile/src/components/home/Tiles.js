import { router } from "expo-router";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, MAX_FONT_SCALE, radii, spacing, tones } from "../../theme/index.js";
import { AppText, IconSquare, Touchable } from "../base/index.js";

const AREAS = {
  materials: { path: "/materials", icon: "book", tone: "coursework" },
  assignments: { path: "/assignments", icon: "clipboard", tone: "coursework" },
  announcements: { path: "/announcements", icon: "megaphone", tone: "messages" },
  fees: { path: "/fee-dues", icon: "wallet", tone: "fees" },
  attendance: { path: "/attendance", icon: "checkmark-done", tone: "attendance" },
  batchPerformance: { path: "/batch-performance", icon: "stats-chart", tone: "tests" },
  practice: { path: "/practice", icon: "barbell", tone: "tests" },
  students: { path: "/students", icon: "people", tone: "classes" },
  paperExams: { path: "/paper-exams", icon: "reader", tone: "tests" },
  schoolOverview: { path: "/school-overview", icon: "stats-chart", tone: "tests" },
  newDoubt: { path: "/doubts/new", icon: "camera", tone: "doubts" },
  rosterImport: { path: "/roster-import", icon: "cloud-upload", tone: "attendance" },
  courses: { path: "/courses", icon: "library", tone: "coursework" },
  schedule: { path: "/sessions", icon: "calendar", tone: "classes" },
  deletionRequests: { path: "/deletion-requests", icon: "shield-checkmark", tone: "doubts" },
};

// In points, at the default font scale.
const LONGEST_AREA_WORD_WIDTH = 122;
const LONGEST_COUNT_WORD_WIDTH = 56;

/** With large text, a row holds fewer tiles, so that no word of a label is broken. */
function useTileStyle(tone, wordWidth) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const minWidth = wordWidth * fontScale + 2 * (styles.tile.padding + styles.tile.borderWidth);
  return [styles.tile, { minWidth, backgroundColor: tones[tone].tint }];
}

/** `area` is a key of AREAS. */
export function Tile({ area, caption }) {
  const { t } = useTranslation();
  const { path, icon, tone } = AREAS[area];
  const style = useTileStyle(tone, LONGEST_AREA_WORD_WIDTH);
  return (
    <Touchable onPress={() => router.push(path)} style={style}>
      <IconSquare name={icon} tone={tone} isSolid />
      <View>
        <AppText variant="bodyStrong">{t(`home.areas.${area}`)}</AppText>
        {Boolean(caption) && (
          <AppText variant="captionStrong" tone={tone}>
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

/** A count of work that is waiting. Three fit in one row of a TileGrid. */
export function CountTile({ count, label, tone, path }) {
  const style = useTileStyle(tone, LONGEST_COUNT_WORD_WIDTH);
  return (
    <Touchable
      aria-label={`${label}: ${count}`}
      onPress={() => router.navigate(path)}
      style={[style, styles.countTile]}
    >
      <AppText variant="figure" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {count}
      </AppText>
      <AppText variant="captionStrong">{label}</AppText>
    </Touchable>
  );
}

export function TileGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
  countTile: { flexBasis: "25%", gap: 0 },
});
