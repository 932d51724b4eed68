// Tells connected phones which kinds of data changed, so that an open screen refetches them.
// A frame carries no data, only names from RESOURCES. Storing a notification publishes its type's resources.

import { selectBatchUserIds } from "../db/queries/access.queries.js";

export function publishChange({ database, connections }, userIds, resources) {
  database.runAfterCommit(() => connections.sendToUsers([...new Set(userIds)], "data:changed", { resources }));
}

/** Publishes to the batches' teachers, their students and the students' parents. */
export function publishBatchChange(context, batchIds, resources) {
  const userIds = batchIds.flatMap((batchId) => selectBatchUserIds(context.database, batchId));
  publishChange(context, userIds, resources);
}

/** `since` is the `cursor` of an earlier call. Without it, nothing has been missed. */
export function listMissedChanges({ connections: { changeLog } }, user, { since = changeLog.getCursor() }) {
  return { resources: changeLog.listChangedResources(user.id, since), cursor: changeLog.getCursor() };
}
