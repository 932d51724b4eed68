import { selectUnpaidFeeSummary } from "../db/queries/fees/fees.queries.js";
import { countSurplusPayments } from "../db/queries/fees/payments.queries.js";
import { selectSchoolCounts } from "../db/queries/accounts/users.queries.js";
import { resolveStudentId } from "./access.service.js";
import { listServerWarnings } from "./health.service.js";
import { countUnreadAnnouncements } from "./messaging/announcements.service.js";
import { countPendingAssignments } from "./coursework/assignments.service.js";
import { countUnreadChats } from "./messaging/chatThreads.service.js";
import { countOpenDoubts } from "./coursework/doubts.service.js";
import { countUnreadNotifications } from "./messaging/inbox.service.js";
import { countDuePractice } from "./results/practice.service.js";
import { getLatestResult } from "./results/results.service.js";
import { summarizeUnansweredHands } from "./hands/unansweredHands.service.js";
import { getNextSession, listTodaySessions } from "./sessions/sessions.service.js";
import { countUngradedSubmissions } from "./coursework/submissions.service.js";
import { listPendingTests } from "./tests/tests.service.js";

function getStudentHome(context, user, requestedStudentId) {
  const studentId = resolveStudentId(context, user, requestedStudentId);
  const pendingTests = listPendingTests(context, studentId);
  return {
    nextSession: getNextSession(context, user, studentId),
    pendingTests,
    openTestCount: pendingTests.filter((test) => test.status === "open").length,
    latestResult: getLatestResult(context, studentId),
    duePracticeCount: countDuePractice(context, studentId),
    pendingAssignmentCount: countPendingAssignments(context, user, studentId),
    unreadAnnouncementCount: countUnreadAnnouncements(context, user, studentId),
    unpaidFees: selectUnpaidFeeSummary(context.database, studentId),
  };
}

/** Without `studentId`, as for a parent with no linked child, there is no child's part. */
function getParentHome(context, parent, studentId) {
  return {
    ...(studentId && getStudentHome(context, parent, studentId)),
    unreadChatCount: countUnreadChats(context, parent),
  };
}

function getTeacherHome(context, teacher) {
  return {
    todaySessions: listTodaySessions(context, teacher),
    nextSession: getNextSession(context, teacher),
    ...summarizeUnansweredHands(context, teacher),
    ungradedSubmissionCount: countUngradedSubmissions(context, teacher),
    openDoubtCount: countOpenDoubts(context, teacher),
    unreadChatCount: countUnreadChats(context, teacher),
    unreadAnnouncementCount: countUnreadAnnouncements(context, teacher),
  };
}

function getAdminHome(context) {
  return {
    ...selectSchoolCounts(context.database),
    surplusPaymentCount: countSurplusPayments(context.database),
    serverWarnings: listServerWarnings(context),
  };
}

const HOME_GETTERS_BY_ROLE = {
  student: getStudentHome,
  parent: getParentHome,
  teacher: getTeacherHome,
  admin: getAdminHome,
};

export function getHome(context, user, { studentId }) {
  return {
    ...HOME_GETTERS_BY_ROLE[user.role](context, user, studentId),
    unreadNotificationCount: countUnreadNotifications(context, user),
  };
}
