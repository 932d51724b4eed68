function createHttpRequest(api, operationName, { parameters, query = {}, body, file, headers = {} }) {
  const [method, pathPattern] = operationName.split(" ");
  const urlPath = pathPattern.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(parameters[name]));
  const request = api[method.toLowerCase()](urlPath).query(query).set(headers);
  if (!file) {
    return request.send(body);
  }
  Object.entries(body ?? {}).forEach(([name, value]) =>
    request.field(name, typeof value === "string" ? value : JSON.stringify(value ?? null)),
  );
  return request.attach("file", Buffer.from(file.bytes), file.name);
}

function prepareHttpCall({ server }, operation, user) {
  return {
    async sendRequest(request) {
      const api = user ? server.createApiClient(request.token ?? user.token) : server.api;
      const { status, body, text } = await createHttpRequest(api, operation.name, request);
      return { isSuccess: status < 400, code: body.code, text: `${status} ${text ?? ""}` };
    },
    closeConnection() {},
  };
}

async function prepareSocketCall({ server }, operation, user, setUpFrames) {
  // Frames are limited by user and second, so each call starts in a new second.
  server.clock.advanceTime(1000);
  const socket = await server.connectSocket(user);
  for (const { type, payload } of setUpFrames) {
    await socket.sendRequest(type, payload);
  }
  return {
    async sendRequest({ body }) {
      const { type, payload } = await socket.sendRequest(operation.name.split(" ")[1], body);
      return { isSuccess: type === "ack", code: payload.code, text: JSON.stringify(payload) };
    },
    closeConnection: socket.closeSocket,
  };
}

/**
 * Does the set-up for one call of `operation` by `user`. Resolves with the valid `request`, `closeConnection`, and
 * `sendRequest(request)`, which resolves with {isSuccess, code, text}.
 */
export async function prepareCall(school, operation, user) {
  const request = await operation.buildRequest(school, user ?? school.student);
  const call = operation.name.startsWith("socket ")
    ? await prepareSocketCall(school, operation, user, request.setUpFrames ?? [])
    : prepareHttpCall(school, operation, user);
  return { ...call, request };
}

/** Sends `request` and also reports whether the database changed. */
export async function sendAndCompare({ server }, call, request) {
  const databaseImage = server.database.connection.serialize();
  const outcome = await call.sendRequest(request);
  const hasChangedData = !databaseImage.equals(server.database.connection.serialize());
  await call.closeConnection();
  return { ...outcome, hasChangedData };
}
