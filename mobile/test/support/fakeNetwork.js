const { httpAdapter, WebSocket, fetch } = globalThis.nodeNetwork;

/** The phone's connection to the real backend, with the faults of a mobile network. */
export function createFakeNetwork() {
  const listeners = new Set();
  const sockets = new Set();
  const interceptors = [];
  const requests = [];
  let isOnline = true;

  const getState = () => ({ isConnected: isOnline, isInternetReachable: isOnline });

  function assertOnline() {
    if (!isOnline) {
      throw new Error("network is offline");
    }
  }

  async function sendHttpRequest(config) {
    assertOnline();
    const requestLine = `${config.method.toUpperCase()} ${config.url}`;
    requests.push(requestLine);
    const index = interceptors.findIndex(({ pattern }) => pattern.test(requestLine));
    const forwardRequest = () => httpAdapter({ ...config, proxy: false });
    return index === -1 ? forwardRequest() : interceptors.splice(index, 1)[0].handleRequest(forwardRequest, config);
  }

  /** Passes the next request whose "METHOD /path" matches `pattern` to `handleRequest(forwardRequest, config)`. */
  function interceptNextRequest(pattern, handleRequest) {
    interceptors.push({ pattern, handleRequest });
  }

  return {
    adapters: {
      httpAdapter: sendHttpRequest,
      netInfo: {
        addEventListener(listener) {
          listeners.add(listener);
          listener(getState());
          return () => listeners.delete(listener);
        },
      },
      createSocket(url, headers) {
        const socket = new WebSocket(url, { headers });
        sockets.add(socket);
        return socket;
      },
    },
    requests,
    interceptNextRequest,

    async fetchUrl(url, options) {
      assertOnline();
      return fetch(url, options);
    },

    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      if (!isOnline) {
        sockets.forEach((socket) => socket.terminate());
      }
      listeners.forEach((listener) => listener(getState()));
    },

    /** The server handles the request, and the phone sees a network error. */
    dropNextResponse(pattern) {
      interceptNextRequest(pattern, async (forwardRequest) => {
        await forwardRequest();
        throw new Error("response was lost");
      });
    },

    /** The server handles the request, and the phone goes offline before the response. */
    disconnectBeforeNextResponse(pattern) {
      interceptNextRequest(pattern, async (forwardRequest) => {
        await forwardRequest();
        this.setOnline(false);
        throw new Error("response was lost");
      });
    },

    /** The request stays in transit until the phone aborts it. Returns a function that delivers it afterwards. */
    holdNextRequest(pattern) {
      let deliverRequest;
      interceptNextRequest(pattern, (_forwardRequest, { signal, ...config }) => {
        deliverRequest = () => httpAdapter({ ...config, proxy: false });
        return new Promise((_resolve, reject) => signal.addEventListener("abort", () => reject(new Error("aborted"))));
      });
      return () => deliverRequest();
    },

    /** Returns a function that lets the response through. */
    delayNextResponse(pattern) {
      let releaseResponse;
      const released = new Promise((resolve) => {
        releaseResponse = resolve;
      });
      interceptNextRequest(pattern, async (forwardRequest) => (await Promise.all([forwardRequest(), released]))[0]);
      return releaseResponse;
    },
  };
}
