import express from "express";
import { z } from "zod";
import { requireRole } from "../../middleware/authentication.js";
import {
  approveViewer,
  authorizeMediaConnection,
  closeMediaConnection,
  getPlaylistText,
  getSegmentBytes,
  getSessionMedia,
  openMediaConnection,
} from "../../services/video/mediaDelivery.service.js";

const hookSchema = z.object({ action: z.enum(["publish", "read"]), path: z.string(), query: z.string().default("") });
const readSdpBody = express.text({ type: "application/sdp", limit: "64kb" });

function registerRenditionRoutes(router, context, renditionName, basePath) {
  router.get(`${basePath}/index.m3u8`, (request, response) => {
    const text = getPlaylistText(context, renditionName, request.params);
    response
      .setHeader("Cache-Control", "no-store")
      .setHeader("Content-Type", "application/vnd.apple.mpegurl")
      .end(text);
  });

  router.get(`${basePath}/:sequenceNumber.ts`, (request, response) => {
    const bytes = getSegmentBytes(context, renditionName, request.params);
    response
      .setHeader("Cache-Control", "private, max-age=30, immutable")
      .setHeader("Content-Type", "video/mp2t")
      .end(bytes);
  });
}

export function registerHlsRoutes(router, context) {
  // nginx asks this before it serves a viewer from its cache.
  router.get("/live/:sessionId/:token/access", (request, response) => {
    response.setHeader("X-Accel-Expires", approveViewer(context, request.params)).status(204).end();
  });
  registerRenditionRoutes(router, context, "standard", "/live/:sessionId/:token");
  registerRenditionRoutes(router, context, "dataSaver", "/live/:sessionId/:token/data-saver");
}

export function registerPublicMediaRoutes(router, context) {
  router.post("/media/authorize", (request, response) => {
    authorizeMediaConnection(context, hookSchema.parse(request.body));
    response.status(204).end();
  });
}

export function registerMediaRoutes(router, context) {
  const requireParticipantRole = requireRole("teacher", "student");

  function createOfferHandler(action) {
    return async ({ user, params: { sessionId }, body: offer }, response) => {
      const { connectionId, answer } = await openMediaConnection(context, user, sessionId, { action, offer });
      response.location(`/sessions/${sessionId}/media/connections/${connectionId}`);
      response.status(201).type("application/sdp").send(answer);
    };
  }

  router.get("/sessions/:sessionId/media", requireRole("teacher", "student", "parent"), async (request, response) => {
    response.json(await getSessionMedia(context, request.user, request.params.sessionId));
  });

  router.post("/sessions/:sessionId/media/whip", requireParticipantRole, readSdpBody, createOfferHandler("publish"));

  router.post("/sessions/:sessionId/media/whep", requireParticipantRole, readSdpBody, createOfferHandler("read"));

  router.delete(
    "/sessions/:sessionId/media/connections/:connectionId",
    requireParticipantRole,
    async (request, response) => {
      await closeMediaConnection(context, request.user, request.params.sessionId, request.params.connectionId);
      response.status(204).end();
    },
  );
}
