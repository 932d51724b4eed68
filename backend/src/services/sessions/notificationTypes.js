const CLASS_TYPE = { group: "classes", resources: ["sessions"] };

const SERIES_SENTENCES = {
  en: "This applies to all {sessionCount} classes up to {lastStartAt}.",
  hi: "यह {lastStartAt} तक की सभी {sessionCount} क्लास पर लागू है।",
};

function appendSeriesSentence(template, language, { sessionCount }) {
  return sessionCount > 1 ? `${template} ${SERIES_SENTENCES[language]}` : template;
}

/** A notification that release 0.1.0 stored has no `previousStartAt`. */
function createMoveTemplate(language, newTimeSentence, previousTimeSentence) {
  return (parameters) =>
    parameters.previousStartAt
      ? appendSeriesSentence(`${newTimeSentence} ${previousTimeSentence}`, language, parameters)
      : newTimeSentence;
}

function createLengthTemplate(language, template) {
  return (parameters) => appendSeriesSentence(template, language, parameters);
}

function createCancellationTemplate(seriesTemplate) {
  return ({ sessionCount }) => (sessionCount > 1 ? seriesTemplate : "{title} · {startAt}");
}

export const SESSION_NOTIFICATION_TYPES = {
  session_added: {
    ...CLASS_TYPE,
    en: ["New class", "{title} · {startAt}"],
    hi: ["नई क्लास", "{title} · {startAt}"],
  },
  series_added: {
    ...CLASS_TYPE,
    en: ["New weekly class", "{title}"],
    hi: ["नई साप्ताहिक क्लास", "{title}"],
  },
  session_moved: {
    ...CLASS_TYPE,
    en: ["Class moved", createMoveTemplate("en", "{title} is now on {startAt}.", "It was on {previousStartAt}.")],
    hi: [
      "क्लास का समय बदला",
      createMoveTemplate("hi", "{title} · नया समय: {startAt}।", "पुराना समय: {previousStartAt}।"),
    ],
  },
  session_length_changed: {
    ...CLASS_TYPE,
    en: [
      "Class length changed",
      createLengthTemplate("en", "{title} · {startAt}. It now lasts {durationMin} minutes."),
    ],
    hi: ["क्लास की अवधि बदली", createLengthTemplate("hi", "{title} · {startAt}। नई अवधि: {durationMin} मिनट।")],
  },
  session_cancelled: {
    ...CLASS_TYPE,
    en: [
      "Class cancelled",
      createCancellationTemplate("{title} · all {sessionCount} classes from {startAt} to {lastStartAt}"),
    ],
    hi: [
      "क्लास रद्द हुई",
      createCancellationTemplate("{title} · {startAt} से {lastStartAt} तक की सभी {sessionCount} क्लास"),
    ],
  },
  session_starting: {
    ...CLASS_TYPE,
    en: ["Class starts soon", "{title} · {startAt}"],
    hi: ["क्लास शुरू होने वाली है", "{title} · {startAt}"],
  },
  session_live: {
    ...CLASS_TYPE,
    en: ["Class has started", "{title}"],
    hi: ["क्लास शुरू हो गई", "{title}"],
  },
  session_ending: {
    ...CLASS_TYPE,
    en: ["Class ends in 5 minutes", "{title} · Open it to add time."],
    hi: ["क्लास 5 मिनट में खत्म होगी", "{title} · समय बढ़ाने के लिए खोलें।"],
  },
  hand_replied: {
    group: "classes",
    resources: ["hands"],
    en: ["Your question was answered", "{title}"],
    hi: ["आपके सवाल का जवाब आया", "{title}"],
  },
};
