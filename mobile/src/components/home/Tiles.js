import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, radii, spacing, tones } from "../../theme/index.js";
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

/** `area` is a key of AREAS. */
export function Tile({ area, caption }) {
  const { t } = useTranslation();
  const { path, icon, tone } = AREAS[area];
  return (
    <Touchable onPress={() => router.push(path)} style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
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
  return (
    <Touchable
      aria-label={`${label}: ${count}`}
      onPress={() => router.navigate(path)}
      style={[styles.tile, styles.countTile, { backgroundColor: tones[tone].tint }]}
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
