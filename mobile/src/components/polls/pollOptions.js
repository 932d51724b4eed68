/** The polls that a teacher can start, by the key of their label under `poll.presets`. */
export const POLL_PRESETS = { yesNo: ["Yes", "No"], letters: ["A", "B", "C", "D"] };

/** Yes and No are stored in English, and shown in each user's language. */
export function formatPollOption(t, option) {
  return POLL_PRESETS.yesNo.includes(option) ? t(`poll.options.${option}`) : option;
}

export function countVotes(voteCounts) {
  return voteCounts.reduce((total, count) => total + count, 0);
}
