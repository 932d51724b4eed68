import { SECOND_MS } from "@frontbench/shared/time.js";
import * as NetInfo from "@react-native-community/netinfo";

const HEALTH_CHECK_TIMEOUT_MS = 10 * SECOND_MS;
const HEALTH_CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** A captive portal answers with a redirect or, over HTTPS, with a certificate that fails the request. */
function checkHealth(healthUrl) {
  const signal = AbortSignal.timeout(HEALTH_CHECK_TIMEOUT_MS);
  return fetch(healthUrl, { method: "HEAD", redirect: "error", signal }).then(
    (response) => response.ok,
    () => false,
  );
}

/**
 * NetInfo that reports a connected network as unreachable only while `serverUrl` does not answer.
 * Android's own value comes from a request to Google, which a school network may block, and NetInfo forwards that
 * value even with `useNativeReachability: false`.
 */
export function createNetInfo(serverUrl) {
  const healthUrl = `${serverUrl}/health`;
  // iOS has no value of its own, so there NetInfo requests this URL once a minute.
  NetInfo.configure({ reachabilityUrl: healthUrl, reachabilityTest: async (response) => response.ok });

  function addEventListener(listener) {
    let latestState = null;
    let retryTimer = null;

    async function reportServerReachability(state) {
      const isInternetReachable = await checkHealth(healthUrl);
      if (state !== latestState) {
        return;
      }
      listener({ ...state, isInternetReachable });
      if (!isInternetReachable) {
        retryTimer = setTimeout(() => reportServerReachability(state), HEALTH_CHECK_INTERVAL_MS);
      }
    }

    const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      latestState = { isConnected, isInternetReachable };
      clearTimeout(retryTimer);
      if (isConnected && isInternetReachable === false) {
        reportServerReachability(latestState);
      } else {
        listener(latestState);
      }
    });

    return () => {
      latestState = null;
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }

  return { addEventListener };
}
