import { isValidMarksEntry, parseMarksEntry } from "@frontbench/shared/results/paperExams.js";
import { useEffect } from "react";
import { useStore } from "zustand";
import { createMarksDraftsStore } from "../../store/marksDrafts.store.js";
import { useAccountInstance } from "../useAccount.js";
import { useStableCallback } from "../useStableCallback.js";

export const useMarksDraftsStore = () => useAccountInstance(createMarksDraftsStore);
export const useMarksDrafts = () => useStore(useMarksDraftsStore());

const formatStoredMarks = (student) => String(student.marks ?? "");

/** Returns the exam's class list with what was typed on this phone laid over the saved marks. */
export function useMarksDraft(exam) {
  const { draftsByExamId, updateDraft, deleteDraft, hasStorageError } = useMarksDrafts();
  const typedTexts = exam.canEdit ? (draftsByExamId[exam.id] ?? {}) : {};

  const rows = exam.students.map((student) => {
    const text = typedTexts[student.id] ?? formatStoredMarks(student);
    const entry = parseMarksEntry(text);
    const isChanged = entry !== student.marks;
    const clearsPublishedEntry = isChanged && entry === null && exam.publishedAt !== null;
    const isValid = isValidMarksEntry(entry, exam.totalMarks) && !clearsPublishedEntry;
    return { student, text, entry, isChanged, isValid };
  });
  const changedRows = rows.filter((row) => row.isChanged);
  const marksByStudentId = Object.fromEntries(changedRows.map((row) => [row.student.id, row.entry]));

  // Whatever the server now holds leaves the draft, also after a save whose response arrived with the screen closed.
  const removeSavedTexts = useStableCallback(() => {
    const savedIds = Object.keys(typedTexts).filter((studentId) => !(studentId in marksByStudentId));
    if (savedIds.length > 0) {
      updateDraft(exam.id, Object.fromEntries(savedIds.map((id) => [id, null])));
    }
  });
  useEffect(removeSavedTexts, [removeSavedTexts, exam.students]);

  /** Each value is an entry, or text that is still being typed. */
  function setEntries(entriesByStudentId) {
    const texts = exam.students
      .filter((student) => student.id in entriesByStudentId)
      .map((student) => {
        const text = String(entriesByStudentId[student.id]);
        return [student.id, text === formatStoredMarks(student) ? null : text];
      });
    updateDraft(exam.id, Object.fromEntries(texts));
  }

  const discardDraft = () => deleteDraft(exam.id);
  return { rows, changedRows, marksByStudentId, hasStorageError, setEntries, discardDraft };
}
