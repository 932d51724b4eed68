import helmet from "helmet";

// TLS, and so HSTS and the upgrade of insecure requests, belong to the reverse proxy.
const setBrowserHeaders = helmet({
  strictTransportSecurity: false,
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
});

export function createResponseHeaderSetter({ clock }) {
  return (request, response, next) => {
    response.setHeader("Cache-Control", "no-store");
    response.setHeader("X-Content-Type-Options", "nosniff");
    // The app derives join windows and countdowns from this header, not from the phone's clock.
    response.setHeader("X-Server-Time", clock.getTime());
    // A browser loads no page with a bearer token, so those responses go without 500 bytes of policies for pages.
    if (request.headers.authorization?.startsWith("Bearer ")) {
      next();
    } else {
      setBrowserHeaders(request, response, next);
    }
  };
}
