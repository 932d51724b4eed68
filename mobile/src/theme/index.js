export const colors = {
  primary: "#2563EB",
  primaryTint: "#EFF6FF",
  background: "#F8FAFC",
  surface: "#FFFFFF",
  surfaceMuted: "#F1F5F9",
  border: "#E2E8F0",
  controlBorder: "#94A3B8",
  text: "#0F172A",
  textSecondary: "#475569",
  textCaption: "#64748B",
  textInverse: "#FFFFFF",
  live: "#DC2626",
  mediaBackground: "#0F172A",
  scrim: "rgba(15, 23, 42, 0.7)",
};

/** A tone is a foreground `color` and the `tint` that it is readable on: one per status, and one per area. */
export const tones = {
  primary: { color: colors.primary, tint: colors.primaryTint },
  neutral: { color: colors.textSecondary, tint: colors.surfaceMuted },
  success: { color: "#166534", tint: "#F0FDF4" },
  warning: { color: "#92400E", tint: "#FFFBEB" },
  error: { color: "#991B1B", tint: "#FEF2F2" },
  live: { color: colors.textInverse, tint: colors.live },
  inverse: { color: colors.textInverse, tint: colors.scrim },

  classes: { color: colors.primary, tint: colors.primaryTint },
  tests: { color: "#B45309", tint: "#FFFBEB" },
  coursework: { color: "#4F46E5", tint: "#EEF2FF" },
  doubts: { color: "#7C3AED", tint: "#F5F3FF" },
  attendance: { color: "#15803D", tint: "#F0FDF4" },
  messages: { color: "#0369A1", tint: "#F0F9FF" },
  fees: { color: "#0F766E", tint: "#F0FDFA" },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { tile: 16, card: 14, control: 10, pill: 999 };

export const typography = {
  figure: { fontSize: 28, lineHeight: 38, fontWeight: "700", fontVariant: ["tabular-nums"], color: colors.text },
  title: { fontSize: 22, lineHeight: 30, fontWeight: "700", color: colors.text },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: "600", color: colors.text },
  body: { fontSize: 15, lineHeight: 22, color: colors.text },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: "600", color: colors.text },
  secondary: { fontSize: 14, lineHeight: 20, color: colors.textSecondary },
  caption: { fontSize: 12, lineHeight: 18, color: colors.textCaption },
  captionStrong: { fontSize: 12, lineHeight: 18, fontWeight: "600", color: colors.textSecondary },
};

export const MAX_FONT_SCALE = 1.6;
export const TOUCH_TARGET_SIZE = 44;

export const layout = {
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  stack: { gap: spacing.md },
  /** A screen's padded column, centred on a tablet. */
  content: { width: "100%", maxWidth: 720, alignSelf: "center", padding: spacing.lg, gap: spacing.md },
};
