// Each area's file holds {en, hi}. The Hindi text is machine-translated.

import admin from "./locales/admin.json";
import analysis from "./locales/analysis.json";
import announcements from "./locales/announcements.json";
import assignments from "./locales/assignments.json";
import attempts from "./locales/attempts.json";
import attendance from "./locales/attendance.json";
import auth from "./locales/auth.json";
import chat from "./locales/chat.json";
import common from "./locales/common.json";
import doubts from "./locales/doubts.json";
import fees from "./locales/fees.json";
import home from "./locales/home.json";
import liveClass from "./locales/liveClass.json";
import materials from "./locales/materials.json";
import notifications from "./locales/notifications.json";
import outbox from "./locales/outbox.json";
import performance from "./locales/performance.json";
import profile from "./locales/profile.json";
import questionImport from "./locales/questionImport.json";
import results from "./locales/results.json";
import roster from "./locales/roster.json";
import schedule from "./locales/schedule.json";
import testEditor from "./locales/testEditor.json";
import video from "./locales/video.json";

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
  fees,
  home,
  liveClass,
  materials,
  notifications,
  outbox,
  performance,
  profile,
  questionImport,
  results,
  roster,
  schedule,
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
