// A rename changes the subject's record at once, and the years of rows that store its name in short transactions.

import { RESOURCES } from "@frontbench/shared/resources.js";
import { selectCourseBatchIds } from "../../db/queries/school/batches.queries.js";
import { findSubject, mergeSubjectRows, updateSubjectName } from "../../db/queries/school/subjects.queries.js";
import {
  deletePendingRename,
  findOldestPendingRename,
  insertPendingRename,
  iterateRenameSteps,
  selectTestIdsWithRepeatedSubject,
} from "../../db/queries/school/subjectUses.queries.js";
import { createFieldError } from "../../errors.js";
import { runInSteps } from "../../steps.js";
import { publishBatchChange } from "../changes.service.js";
import { requestRanking } from "../results/ranking.service.js";

/** When the course already has another subject called `name`, the two become one. */
export function startSubjectRename({ database }, courseId, { previousName, name }) {
  const source = findSubject(database, courseId, previousName);
  if (!source) {
    throw createFieldError("renamedSubjects", `the course has no subject ${JSON.stringify(previousName)}`);
  }
  const target = findSubject(database, courseId, name);
  const isMerge = target !== undefined && target.id !== source.id;
  if (isMerge) {
    mergeSubjectRows(database, { sourceId: source.id, targetId: target.id });
  } else {
    updateSubjectName(database, source.id, name);
  }
  insertPendingRename(database, { courseId, previousName, name: isMerge ? target.name : name });
}

async function renameSubjectUses(context, rename) {
  const { database } = context;
  const batchIds = selectCourseBatchIds(database, rename.courseId);
  const steps = iterateRenameSteps(database, batchIds, rename);

  function runNextStep() {
    // A concurrent call may have completed this rename, and a further step could undo a later one.
    if (findOldestPendingRename(database)?.id !== rename.id) {
      return true;
    }
    const { done } = steps.next();
    if (done) {
      const testIds = batchIds.flatMap((batchId) => selectTestIdsWithRepeatedSubject(database, batchId));
      testIds.forEach((testId) => requestRanking(context, testId));
      deletePendingRename(database, rename.id);
      publishBatchChange(context, batchIds, RESOURCES);
    }
    return done;
  }

  await runInSteps(() => database.runInTransaction(runNextStep));
}

/** A job runs this too, for a rename that a crash interrupted. */
export async function completePendingRenames(context) {
  let rename = findOldestPendingRename(context.database);
  while (rename) {
    await renameSubjectUses(context, rename);
    rename = findOldestPendingRename(context.database);
  }
}
