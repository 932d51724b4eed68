import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, ProgressBar } from "../base/index.js";
import { countVotes, formatPollOption } from "./pollOptions.js";

/** One bar for each option, with its count and its share of the votes. */
export function PollBars({ options, voteCounts }) {
  const { t } = useTranslation();
  const totalCount = countVotes(voteCounts);

  function renderOption(option, index) {
    const label = formatPollOption(t, option);
    const count = voteCounts[index];
    const fraction = totalCount === 0 ? 0 : count / totalCount;
    return (
      <View key={index} accessible aria-label={`${label}: ${t("poll.voteCount", { count })}`} style={layout.row}>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        <View aria-hidden style={layout.fill}>
          <ProgressBar fraction={fraction} />
        </View>
        <AppText variant="bodyStrong" align="right" style={styles.figure}>
          {count}
        </AppText>
        <AppText variant="caption" align="right" style={styles.figure}>
          {`${Math.round(fraction * 100)}%`}
        </AppText>
      </View>
    );
  }

  return <View style={styles.bars}>{options.map(renderOption)}</View>;
}

const styles = StyleSheet.create({
  bars: { gap: spacing.sm },
  label: { minWidth: 36, maxWidth: "40%" },
  figure: { minWidth: 36, fontVariant: ["tabular-nums"] },
});
