// Each area's file holds {en, hi}. The Hindi text is machine-translated.

import admin from "./locales/school/admin.json";
import analysis from "./locales/results/analysis.json";
import announcements from "./locales/messaging/announcements.json";
import assignments from "./locales/coursework/assignments.json";
import attempts from "./locales/attempts/attempts.json";
import attendance from "./locales/sessions/attendance.json";
import auth from "./locales/accounts/auth.json";
import chat from "./locales/messaging/chat.json";
import common from "./locales/common.json";
import doubts from "./locales/coursework/doubts.json";
import downloads from "./locales/video/downloads.json";
import fees from "./locales/fees/fees.json";
import home from "./locales/home.json";
import lateAnswers from "./locales/attempts/lateAnswers.json";
import handReplies from "./locales/hands/handReplies.json";
import liveClass from "./locales/hands/liveClass.json";
import materials from "./locales/coursework/materials.json";
import notifications from "./locales/messaging/notifications.json";
import outbox from "./locales/outbox.json";
import paperExams from "./locales/results/paperExams.json";
import performance from "./locales/results/performance.json";
import practice from "./locales/results/practice.json";
import profile from "./locales/accounts/profile.json";
import questionImport from "./locales/tests/questionImport.json";
import questions from "./locales/tests/questions.json";
import reports from "./locales/results/reports.json";
import results from "./locales/results/results.json";
import roster from "./locales/school/roster.json";
import schedule from "./locales/sessions/schedule.json";
import server from "./locales/server.json";
import testEditor from "./locales/tests/testEditor.json";
import video from "./locales/video/video.json";

const AREA_TRANSLATIONS = [
  admin,
  analysis,
  announcements,
  assignments,
  attempts,
  attendance,
  auth,
  chat,
  common,
  doubts,
  downloads,
  fees,
  home,
  lateAnswers,
  handReplies,
  liveClass,
  materials,
  notifications,
  outbox,
  paperExams,
  performance,
  practice,
  profile,
  questionImport,
  questions,
  reports,
  results,
  roster,
  schedule,
  server,
  testEditor,
  video,
];

/** Areas may share a section: each adds its own codes to `errors`. */
function mergeSections(language) {
  const sections = {};
  for (const [sectionName, texts] of AREA_TRANSLATIONS.flatMap((area) => Object.entries(area[language]))) {
    sections[sectionName] = { ...sections[sectionName], ...texts };
  }
  return sections;
}

export const TRANSLATIONS = { en: mergeSections("en"), hi: mergeSections("hi") };
