// "Can't hear" and "Can't see": the student's buttons, and the teacher's count.

import { PROBLEM_KINDS } from "@frontbench/shared/hands.js";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useLiveClassAction } from "../../hooks/hands/useLiveClass.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing, tones, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText, Icon, Touchable } from "../base/index.js";
import { ClassAlert } from "./ClassAlert.js";

const ICONS_BY_KIND = { audio: "volume-mute-outline", video: "eye-off-outline" };

function ProblemButton({ store, kind }) {
  const { t } = useTranslation();
  const isJoined = useStore(store, (state) => state.isJoined);
  const isReported = useStore(store, (state) => state.reportedProblemKinds.includes(kind));
  const mutation = useLiveClassAction(store, ({ sendEvent }) =>
    sendEvent("problem:report", { kind, isActive: !isReported }),
  );
  const tone = isReported ? "warning" : "neutral";
  const label = t(`problems.${kind}.action`);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isReported}
      disabled={!isJoined || mutation.isPending}
      onPress={mutation.mutate}
      style={[styles.button, isReported && styles.reportedButton]}
    >
      <Icon name={ICONS_BY_KIND[kind]} tone={tone} size={18} />
      <AppText variant="secondary" tone={tone} numberOfLines={1} style={layout.shrink}>
        {isReported ? t("problems.reported") : label}
      </AppText>
    </Touchable>
  );
}

export function ProblemButtons({ store }) {
  return (
    <View style={styles.buttons}>
      {PROBLEM_KINDS.map((kind) => (
        <ProblemButton key={kind} store={store} kind={kind} />
      ))}
    </View>
  );
}

export function ProblemAlert({ store }) {
  const { t } = useTranslation();
  const counts = useStore(store, (state) => state.problemCounts);
  const clearMutation = useLiveClassAction(store, ({ sendEvent }) => sendEvent("problem:clear"));
  if (!counts?.studentCount) {
    return null;
  }
  const countsByKind = { audio: counts.audioCount, video: counts.videoCount };
  const reportedKinds = PROBLEM_KINDS.filter((kind) => countsByKind[kind] > 0);
  return (
    <ClassAlert
      tone="error"
      icon={ICONS_BY_KIND[reportedKinds[0]]}
      text={reportedKinds.map((kind) => t(`problems.${kind}.count`, { count: countsByKind[kind] })).join(" · ")}
      actionLabel={t("problems.clear")}
      onAction={clearMutation.mutate}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 1, paddingBottom: 1, backgroundColor: colors.border },
  button: {
    ...layout.row,
    flex: 1,
    justifyContent: "center",
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.surface,
  },
  reportedButton: { backgroundColor: tones.warning.tint },
});
