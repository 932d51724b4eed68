import { LIMITS } from "@frontbench/shared/limits.js";
import compression from "compression";
import express from "express";
import helmet from "helmet";
import { requireUser } from "./middleware/authentication.js";
import { createErrorHandler, rejectUnknownRoute } from "./middleware/errorHandler.js";
import { AUTHENTICATED_ROUTE_GROUPS, PUBLIC_ROUTE_GROUPS } from "./routes/index.js";
import { registerHlsRoutes } from "./routes/video/media.routes.js";

export function createApp(context) {
  const app = express();
  app.set("trust proxy", context.config.trustedProxies);
  app.disable("etag");
  app.disable("x-powered-by");

  // Each viewer requests video twice a second, and needs none of the middleware below.
  registerHlsRoutes(app.router, context);

  // TLS, and so HSTS and the upgrade of insecure requests, belong to the reverse proxy.
  app.use(
    helmet({
      strictTransportSecurity: false,
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    }),
  );
  app.use((_request, response, next) => {
    response.setHeader("Cache-Control", "no-store");
    // The app derives join windows and countdowns from this header, not from the phone's clock.
    response.setHeader("X-Server-Time", context.clock.getTime());
    next();
  });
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
