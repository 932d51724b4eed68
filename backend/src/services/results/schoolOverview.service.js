// Every current batch by subject, for the head of the school.

import { calculateAveragePercent, listDistinctNames } from "@frontbench/shared/results/performance.js";
import { calculatePercent } from "@frontbench/shared/scoring.js";
import { toTimestamp } from "@frontbench/shared/time.js";
import {
  selectBatchScoreSums,
  selectBatchSubjectParts,
  selectCurrentBatches,
} from "../../db/queries/results/performance.queries.js";
import { listOldestOpenDoubts } from "../coursework/doubts.service.js";
import { listSubjectClassFigures } from "../sessions/classFigures.service.js";
import { buildFilter, filterBySubject, listSubjects } from "./performanceFilter.js";
import { calculateBatchAveragePercent } from "./resultSerializers.js";

function findOldestTimestamp(rows, field) {
  const times = rows.map((row) => row[field]).filter((time) => time !== null);
  return times.length > 0 ? toTimestamp(Math.min(...times)) : null;
}

function summarizeFigures({ testRows, classRows, doubtRows }) {
  const sumClassField = (field) => classRows.reduce((sum, row) => sum + row[field], 0);
  const expectedCount = sumClassField("expectedCount");
  const percents = testRows.map(calculateBatchAveragePercent).filter((percent) => percent !== null);
  return {
    testCount: percents.length,
    averagePercent: calculateAveragePercent(percents),
    attendancePercent: expectedCount > 0 ? calculatePercent(sumClassField("presentCount"), expectedCount) : null,
    heldCount: sumClassField("heldCount"),
    notHeldCount: sumClassField("notHeldCount"),
    oldestUnansweredHandAt: findOldestTimestamp(classRows, "oldestUnansweredHandAt"),
    oldestOpenDoubtAt: findOldestTimestamp(doubtRows, "oldestOpenDoubtAt"),
  };
}

/** A class with no subject counts only in the batch's own figures. */
function summarizeBatch({ database }, batch, { minTakenAt, classRows, doubtRows }) {
  const testRows = selectBatchScoreSums(database, batch.id, minTakenAt);
  const subjectParts = selectBatchSubjectParts(database, batch.id, minTakenAt);
  const otherSubjects = [...classRows, ...doubtRows].flatMap((row) => row.subject ?? []);
  const subjects = listDistinctNames([...listSubjects(testRows), ...otherSubjects]).sort();
  return {
    batchId: batch.id,
    batchName: batch.name,
    studentCount: batch.studentCount,
    ...summarizeFigures({ testRows, classRows, doubtRows }),
    subjects: subjects.map((subject) => ({
      subject,
      ...summarizeFigures({
        testRows: filterBySubject(testRows, subjectParts, subject),
        classRows: classRows.filter((row) => row.subject === subject),
        doubtRows: doubtRows.filter((row) => row.subject === subject),
      }),
    })),
  };
}

export function getSchoolOverview(context, { period }) {
  const { minTakenAt } = buildFilter(context, { period });
  const classRows = listSubjectClassFigures(context, { minStartAt: minTakenAt });
  const doubtRows = listOldestOpenDoubts(context);
  const collator = new Intl.Collator("en", { numeric: true });
  const batches = selectCurrentBatches(context.database)
    .sort((first, second) => collator.compare(first.name, second.name))
    .map((batch) => {
      const isInBatch = (row) => row.batchId === batch.id;
      const rows = { classRows: classRows.filter(isInBatch), doubtRows: doubtRows.filter(isInBatch) };
      return summarizeBatch(context, batch, { minTakenAt, ...rows });
    });
  return { period, batches };
}
