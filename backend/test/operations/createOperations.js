/** Returns an operation for each {name: buildRequest} entry of `requestBuilders`, all with the same `fields`. */
export function createOperations(requestBuilders, fields) {
  return Object.entries(requestBuilders).map(([name, buildRequest]) => ({ name, buildRequest, ...fields }));
}
