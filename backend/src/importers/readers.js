import { readMarksSheet } from "./marks/readMarksSheet.js";
import { readQuestions } from "./questions/readQuestions.js";
import { readRoster } from "./roster/readRoster.js";

/** The functions that parseImportFile can run. Each takes a file's bytes and options, and resolves to plain data. */
export const READERS = { readMarksSheet, readQuestions, readRoster };
