import { ApiError } from "../errors.js";

const VERSION_COLLATOR = new Intl.Collator("en", { numeric: true });

/** Refuses an app that is older than MIN_APP_VERSION. A client that sends no X-App-Version is not checked. */
export function requireSupportedAppVersion({ config: { minAppVersion, appUpdateUrl } }) {
  return (request, _response, next) => {
    const appVersion = request.headers["x-app-version"];
    if (appVersion && minAppVersion && VERSION_COLLATOR.compare(appVersion, minAppVersion) < 0) {
      const message = `X-App-Version must be ${minAppVersion} or later`;
      throw new ApiError(426, "APP_UPDATE_REQUIRED", message, { minAppVersion, appUpdateUrl });
    }
    next();
  };
}
