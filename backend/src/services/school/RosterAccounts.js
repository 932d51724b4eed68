import { randomUUID } from "node:crypto";
import { insertAccounts, insertParentLinks, updateUserIdentifiers } from "../../db/queries/school/roster.queries.js";
import { createNameKey } from "../../importers/roster/rosterStudents.js";
import { publishChange } from "../changes.service.js";
import { recordEdit } from "../edits.service.js";

const IDENTIFIER_FIELDS = ["admissionNumber", "phone", "email"];

/**
 * The school's accounts in memory, with the changes that a roster makes. Nothing is written until saveChanges.
 * An account is a user's row with `isNew`, `names` (enrolled and self-chosen) and `relatives` (parents or children).
 */
export class RosterAccounts {
  #indexes = { admissionNumber: new Map(), phone: new Map(), email: new Map(), nameKey: new Map() };
  #newAccounts = [];
  #newLinks = [];
  #edits = [];

  constructor({ accountsJson, parentLinksJson }) {
    const accountsById = new Map(JSON.parse(accountsJson).map((row) => [row.id, this.#addAccount(row, false)]));
    for (const [parentId, studentId] of JSON.parse(parentLinksJson)) {
      this.#addRelatives(accountsById.get(parentId), accountsById.get(studentId));
    }
  }

  #addToIndex(field, value, account) {
    if (value !== null) {
      const index = this.#indexes[field];
      const key = value.toLowerCase();
      (index.get(key) ?? index.set(key, []).get(key)).push(account);
    }
  }

  #addAccount({ id, role, name, preferredName, admissionNumber = null, phone, email = null, deactivatedAt }, isNew) {
    const names = preferredName ? [name, preferredName] : [name];
    const account = { id, role, name, names, admissionNumber, phone, email, deactivatedAt, isNew, relatives: [] };
    IDENTIFIER_FIELDS.forEach((field) => this.#addToIndex(field, account[field], account));
    if (role === "student") {
      names.forEach((text) => this.#addToIndex("nameKey", createNameKey(text), account));
    }
    return account;
  }

  #addRelatives(parent, student) {
    parent.relatives.push(student);
    student.relatives.push(parent);
  }

  /** `field` is "admissionNumber", "phone", "email" or "nameKey". No account has the value null. */
  findAccounts(field, value) {
    return this.#indexes[field].get(value?.toLowerCase()) ?? [];
  }

  createAccount(role, fields) {
    const account = this.#addAccount({ ...fields, id: randomUUID(), role, deactivatedAt: null }, true);
    this.#newAccounts.push(account);
    return account;
  }

  /** Fills the empty identifiers of `account` and overwrites none. Returns whether one was filled. */
  fillIdentifiers(account, values) {
    const fieldNames = IDENTIFIER_FIELDS.filter((field) => !account[field] && values[field]);
    for (const field of fieldNames) {
      account[field] = values[field];
      this.#addToIndex(field, values[field], account);
    }
    if (fieldNames.length > 0) {
      this.#edits.push({ account, fieldNames });
    }
    return fieldNames.length > 0;
  }

  /** Returns whether the link is new. */
  linkParent(parent, student) {
    if (student.relatives.includes(parent)) {
      return false;
    }
    this.#addRelatives(parent, student);
    this.#newLinks.push([parent, student]);
    return true;
  }

  /** Call it in a transaction in which the constructor's snapshot is current. */
  saveChanges(context, editor) {
    const { database, clock } = context;
    insertAccounts(database, this.#newAccounts, clock.getTime());
    for (const { account, fieldNames } of this.#edits) {
      updateUserIdentifiers(database, account);
      recordEdit(context, editor, { tableName: "users", entityId: account.id, fieldNames });
    }
    insertParentLinks(
      database,
      this.#newLinks.map(([parent, student]) => [parent.id, student.id]),
    );
    const changedAccounts = [...this.#newLinks.flat(), ...this.#edits.map((edit) => edit.account)];
    const storedUserIds = changedAccounts.filter((account) => !account.isNew).map((account) => account.id);
    publishChange(context, storedUserIds, ["profile", "home"]);
  }
}
