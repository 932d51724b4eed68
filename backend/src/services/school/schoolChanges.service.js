// What follows a change to people, courses or batches. Call these inside the change's transaction.

import { RESOURCES } from "@frontbench/shared/resources.js";
import { selectBatchTeacherIds } from "../../db/queries/access.queries.js";
import { selectActiveUserIds } from "../../db/queries/accounts/users.queries.js";
import { selectFamilyRecipients } from "../../db/queries/notifications.queries.js";
import { publishChange } from "../changes.service.js";
import { evictFormerMembers } from "../hands/presence.service.js";

export function publishAdminChange(context) {
  publishChange(context, selectActiveUserIds(context.database, "admin"), ["batches", "users"]);
}

/** Publishes to the users, and to the parents of the students among them. */
export function publishFamilyChange(context, userIds, resources) {
  const recipientIds = selectFamilyRecipients(context.database, userIds).map((recipient) => recipient.userId);
  publishChange(context, recipientIds, resources);
}

/** A batch's members are in nearly every list and count that its teachers see. */
export function publishRosterChange(context, batchIds) {
  const teacherIds = batchIds.flatMap((batchId) => selectBatchTeacherIds(context.database, batchId));
  publishChange(context, teacherIds, RESOURCES);
  publishAdminChange(context);
}

/** Call it after the users' memberships of `batchIds` have ended. */
export function completeDeparture(context, userIds, batchIds) {
  batchIds.forEach((batchId) => evictFormerMembers(context, batchId));
  publishFamilyChange(context, userIds, RESOURCES);
  publishRosterChange(context, batchIds);
}
