// What an admin reads about people.

import { LIMITS } from "@frontbench/shared/limits.js";
import {
  selectChildIdsWithOnlyParentPhone,
  selectChildren,
  selectParents,
  selectUserPage,
} from "../../db/queries/accounts/users.queries.js";
import { selectBatchPage } from "../../db/queries/school/batches.queries.js";
import { selectListedBatchIds } from "../../db/queries/school/memberships.queries.js";
import { selectTeacherSubjectNames } from "../../db/queries/school/subjects.queries.js";
import { buildPage } from "../../pagination.js";
import { getUserRow, serializeUser } from "./users.service.js";

function serializeListedUser(context, user) {
  return { ...serializeUser(context, user), batchName: user.batchName };
}

function listUserBatches({ database }, user) {
  const batches = selectBatchPage(database, {
    batchIds: selectListedBatchIds(database, user.id),
    limit: LIMITS.maxPageSize,
  });
  return batches.map(({ id, name, courseTitle }) => ({
    id,
    name,
    courseTitle,
    ...(user.role === "teacher" && { subjects: selectTeacherSubjectNames(database, id, user.id) }),
  }));
}

/** A user with their parents, children and batches. */
export function getUser(context, userId) {
  const { database } = context;
  const user = getUserRow(context, userId);
  const isPhoneTiedToLink = (parent, child) => selectChildIdsWithOnlyParentPhone(database, parent).includes(child.id);
  return {
    ...serializeUser(context, user),
    parents: selectParents(database, userId).map((parent) => ({
      ...serializeUser(context, parent),
      isPhoneTiedToLink: isPhoneTiedToLink(parent, user),
    })),
    children: selectChildren(database, userId).map((child) => ({
      ...serializeListedUser(context, child),
      isPhoneTiedToLink: isPhoneTiedToLink(user, child),
    })),
    batches: listUserBatches(context, user),
  };
}

/** Returns the digits of a whole or partial phone number without its trunk prefix, or null for other text. */
function extractPhoneDigits(search) {
  return /^[\d\s()+-]+$/.test(search) ? search.replace(/\D/g, "").replace(/^0(?=\d{5})/, "") || null : null;
}

export function listUsers(context, { role, batchId, search, cursor, limit }) {
  const phoneDigits = search && extractPhoneDigits(search);
  const rows = selectUserPage(context.database, { role, batchId, search, phoneDigits, cursor, limit });
  return buildPage(rows, { limit, sortField: "name" }, (user) => serializeListedUser(context, user));
}
