import { registerAnnouncementRoutes } from "./announcements.routes.js";
import { registerAssignmentRoutes } from "./assignments.routes.js";
import { registerAttemptRoutes } from "./attempts.routes.js";
import { registerAttendanceRoutes } from "./attendance.routes.js";
import { registerAuthRoutes, registerPublicAuthRoutes } from "./auth.routes.js";
import { registerBatchRoutes } from "./batches.routes.js";
import { registerChatRoutes } from "./chat.routes.js";
import { registerCourseRoutes } from "./courses.routes.js";
import { registerDeletionRoutes } from "./deletions.routes.js";
import { registerDoubtRoutes } from "./doubts.routes.js";
import { registerFeeRoutes } from "./fees.routes.js";
import { registerHandRoutes } from "./hands.routes.js";
import { registerPublicHealthRoutes } from "./health.routes.js";
import { registerHomeRoutes } from "./home.routes.js";
import { registerMaterialRoutes } from "./materials.routes.js";
import { registerMediaRoutes, registerPublicMediaRoutes } from "./media.routes.js";
import { registerNotificationRoutes } from "./notifications.routes.js";
import { registerPaymentRoutes } from "./payments.routes.js";
import { registerPublicPdfViewerRoutes } from "./pdfViewer.routes.js";
import { registerPerformanceRoutes } from "./performance.routes.js";
import { registerProfileRoutes } from "./profile.routes.js";
import { registerQuestionImportRoutes } from "./questionImports.routes.js";
import { registerPublicRecordingRoutes, registerRecordingRoutes } from "./recordings.routes.js";
import { registerResultRoutes } from "./results.routes.js";
import { registerRosterImportRoutes } from "./rosterImports.routes.js";
import { registerSessionRoutes } from "./sessions.routes.js";
import { registerTestAnalysisRoutes } from "./testAnalysis.routes.js";
import { registerTestRoutes } from "./tests.routes.js";
import { registerPublicUploadRoutes, registerUploadRoutes } from "./uploads.routes.js";
import { registerUserRoutes } from "./users.routes.js";

// Express tries routes in order, so the most frequent requests, autosaves, come first.

/** Routes that take no bearer token. Each is open, or checks its own credential, such as a URL signature. */
export const PUBLIC_ROUTE_GROUPS = [
  registerPublicMediaRoutes,
  registerPublicHealthRoutes,
  registerPublicAuthRoutes,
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
  registerUploadRoutes,
  registerMaterialRoutes,
  registerAssignmentRoutes,
  registerDoubtRoutes,
  registerChatRoutes,
  registerAnnouncementRoutes,
  registerNotificationRoutes,
  registerFeeRoutes,
  registerPaymentRoutes,
  registerAuthRoutes,
  registerProfileRoutes,
  registerUserRoutes,
  registerCourseRoutes,
  registerBatchRoutes,
  registerRosterImportRoutes,
  registerDeletionRoutes,
];
