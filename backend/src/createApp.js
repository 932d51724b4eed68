import { LIMITS } from "@frontbench/shared/limits.js";
import compression from "compression";
import express from "express";
import { requireSupportedAppVersion } from "./middleware/appVersion.js";
import { requireUser } from "./middleware/authentication.js";
import { createErrorHandler, rejectUnknownRoute } from "./middleware/errorHandler.js";
import { createResponseHeaderSetter } from "./middleware/responseHeaders.js";
import { AUTHENTICATED_ROUTE_GROUPS, PUBLIC_ROUTE_GROUPS } from "./routes/index.js";
import { registerHlsRoutes } from "./routes/video/media.routes.js";

export function createApp(context) {
  const app = express();
  app.set("trust proxy", context.config.trustedProxies);
  app.disable("etag");
  app.disable("x-powered-by");

  // Each viewer requests video twice a second, and needs none of the middleware below.
  registerHlsRoutes(app.router, context);

  app.use(createResponseHeaderSetter(context));
  app.use(requireSupportedAppVersion(context));
  app.use(compression());
  app.use(express.json({ limit: LIMITS.jsonBodyBytes }));

  // All routes share one router, because Express spends an event-loop turn on each nested router that does not match.
  PUBLIC_ROUTE_GROUPS.forEach((registerRoutes) => registerRoutes(app.router, context));
  app.use(requireUser(context));
  AUTHENTICATED_ROUTE_GROUPS.forEach((registerRoutes) => registerRoutes(app.router, context));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context));
  return app;
}
