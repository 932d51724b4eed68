import { registerAnnouncementRoutes } from "./messaging/announcements.routes.js";
import { registerAssignmentRoutes } from "./coursework/assignments.routes.js";
import { registerAttemptRoutes } from "./attempts/attempts.routes.js";
import { registerAttendanceRoutes } from "./sessions/attendance.routes.js";
import { registerAuthRoutes, registerPublicAuthRoutes } from "./accounts/auth.routes.js";
import { registerBatchRoutes } from "./school/batches.routes.js";
import { registerChatRoutes } from "./messaging/chat.routes.js";
import { registerPublicCheckoutRoutes } from "./fees/checkout.routes.js";
import { registerCourseRoutes } from "./school/courses.routes.js";
import { registerPromotionRoutes } from "./school/promotions.routes.js";
import { registerDeletionRoutes, registerPublicDeletionRoutes } from "./accounts/deletions.routes.js";
import { registerDoubtRoutes } from "./coursework/doubts.routes.js";
import { registerFeeRoutes } from "./fees/fees.routes.js";
import { registerHandRoutes } from "./hands/hands.routes.js";
import { registerPublicHealthRoutes } from "./health.routes.js";
import { registerHomeRoutes } from "./home.routes.js";
import { registerChangeRoutes } from "./changes.routes.js";
import { registerIdempotencyRoutes } from "./idempotency.routes.js";
import { registerMaterialRoutes } from "./coursework/materials.routes.js";
import { registerMediaRoutes, registerPublicMediaRoutes } from "./video/media.routes.js";
import { registerNotificationRoutes } from "./messaging/notifications.routes.js";
import { registerPaymentRoutes } from "./fees/payments.routes.js";
import { registerPublicPdfViewerRoutes } from "./coursework/pdfViewer.routes.js";
import { registerPerformanceRoutes } from "./results/performance.routes.js";
import { registerProfileRoutes } from "./accounts/profile.routes.js";
import { registerQuestionImportRoutes } from "./tests/questionImports.routes.js";
import { registerPublicRecordingRoutes, registerRecordingRoutes } from "./video/recordings.routes.js";
import { registerPaperExamRoutes } from "./results/paperExams.routes.js";
import { registerPracticeRoutes } from "./results/practice.routes.js";
import { registerReportRoutes } from "./results/reports.routes.js";
import { registerResultRoutes } from "./results/results.routes.js";
import { registerRosterImportRoutes } from "./school/rosterImports.routes.js";
import { registerSessionRoutes } from "./sessions/sessions.routes.js";
import { registerTestAnalysisRoutes } from "./results/testAnalysis.routes.js";
import { registerTestRoutes } from "./tests/tests.routes.js";
import { registerPublicUploadRoutes, registerUploadRoutes } from "./uploads.routes.js";
import { registerUserRoutes } from "./accounts/users.routes.js";

// Express tries routes in order, so the most frequent requests, autosaves, come first.

/** Routes that take no bearer token. Each is open, or checks its own credential, such as a URL signature. */
export const PUBLIC_ROUTE_GROUPS = [
  registerPublicMediaRoutes,
  registerPublicHealthRoutes,
  registerPublicAuthRoutes,
  registerPublicDeletionRoutes,
  registerPublicCheckoutRoutes,
  registerPublicUploadRoutes,
  registerPublicRecordingRoutes,
  registerPublicPdfViewerRoutes,
];

export const AUTHENTICATED_ROUTE_GROUPS = [
  registerAttemptRoutes,
  registerHomeRoutes,
  registerSessionRoutes,
  registerHandRoutes,
  registerAttendanceRoutes,
  registerMediaRoutes,
  registerRecordingRoutes,
  registerTestRoutes,
  registerQuestionImportRoutes,
  registerResultRoutes,
  registerPerformanceRoutes,
  registerTestAnalysisRoutes,
  registerPracticeRoutes,
  registerPaperExamRoutes,
  registerReportRoutes,
  registerUploadRoutes,
  registerMaterialRoutes,
  registerAssignmentRoutes,
  registerDoubtRoutes,
  registerChatRoutes,
  registerAnnouncementRoutes,
  registerNotificationRoutes,
  registerFeeRoutes,
  registerPaymentRoutes,
  registerChangeRoutes,
  registerIdempotencyRoutes,
  registerAuthRoutes,
  registerProfileRoutes,
  registerUserRoutes,
  registerCourseRoutes,
  registerBatchRoutes,
  registerPromotionRoutes,
  registerRosterImportRoutes,
  registerDeletionRoutes,
];
