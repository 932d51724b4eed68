import { registerAuthRoutes, registerPublicAuthRoutes } from "./auth.routes.js";
import { registerBatchRoutes } from "./batches.routes.js";
import { registerPublicHealthRoutes } from "./health.routes.js";
import { registerHomeRoutes } from "./home.routes.js";
import { registerProfileRoutes } from "./profile.routes.js";
import { registerSessionRoutes } from "./sessions.routes.js";
import { registerPublicUploadRoutes, registerUploadRoutes } from "./uploads.routes.js";
import { registerUserRoutes } from "./users.routes.js";

/** Routes that take no bearer token. Each is open, or checks its own credential, such as a URL signature. */
export const PUBLIC_ROUTE_GROUPS = [registerPublicHealthRoutes, registerPublicAuthRoutes, registerPublicUploadRoutes];

export const AUTHENTICATED_ROUTE_GROUPS = [
  registerHomeRoutes,
  registerSessionRoutes,
  registerUploadRoutes,
  registerAuthRoutes,
  registerProfileRoutes,
  registerUserRoutes,
  registerBatchRoutes,
];
