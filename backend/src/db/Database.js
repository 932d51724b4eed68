import { decodeBooleans, encodeBooleans, listBooleanColumnNames } from "./booleans.js";

/** A better-sqlite3 connection with a prepared-statement cache, commit and rollback callbacks, and group commit. */
export class Database {
  #statements = new Map();
  #afterCommitCallbacks = [];
  #rollbackCallbacks = [];
  #queuedWrites = [];
  #transaction;
  #logger;

  constructor(connection, logger) {
    this.connection = connection;
    this.#logger = logger;
    this.#transaction = connection.transaction((work) => work());
  }

  /** Returns {statement, booleanColumnNames}. */
  #prepareStatement(sql) {
    if (!this.#statements.has(sql)) {
      const statement = this.connection.prepare(sql);
      this.#statements.set(sql, { statement, booleanColumnNames: listBooleanColumnNames(statement) });
    }
    return this.#statements.get(sql);
  }

  getRow(sql, ...parameters) {
    const { statement, booleanColumnNames } = this.#prepareStatement(sql);
    const row = statement.pluck(false).get(...parameters.map(encodeBooleans));
    return row && decodeBooleans(row, booleanColumnNames);
  }

  getRows(sql, ...parameters) {
    const { statement, booleanColumnNames } = this.#prepareStatement(sql);
    const rows = statement.pluck(false).all(...parameters.map(encodeBooleans));
    return rows.map((row) => decodeBooleans(row, booleanColumnNames));
  }

  hasRow(sql, ...parameters) {
    return this.getValue(sql, ...parameters) !== undefined;
  }

  /** Returns the first column of the first row. */
  getValue(sql, ...parameters) {
    const { statement } = this.#prepareStatement(sql);
    return statement.pluck().get(...parameters.map(encodeBooleans));
  }

  /** Returns the first column of every row. */
  getValues(sql, ...parameters) {
    const { statement } = this.#prepareStatement(sql);
    return statement.pluck().all(...parameters.map(encodeBooleans));
  }

  /** Returns the number of changed rows. */
  runStatement(sql, ...parameters) {
    const { statement } = this.#prepareStatement(sql);
    return statement.run(...parameters.map(encodeBooleans)).changes;
  }

  /** Runs the synchronous `work` atomically and returns its result. A nested call uses a savepoint. */
  runInTransaction(work) {
    const callbackCount = this.#afterCommitCallbacks.length;
    const rollbackCallbackCount = this.#rollbackCallbacks.length;
    let result;
    try {
      result = this.#transaction.immediate(work);
    } catch (error) {
      this.#afterCommitCallbacks.splice(callbackCount);
      this.#runRollbackCallbacks(rollbackCallbackCount);
      throw error;
    }
    this.#runCommittedCallbacks();
    return result;
  }

  /** A dry run: returns the result of the synchronous `work`, and discards its writes and after-commit callbacks. */
  runAndRollBack(work) {
    this.connection.exec("BEGIN IMMEDIATE");
    try {
      return work();
    } finally {
      this.#afterCommitCallbacks = [];
      this.#runRollbackCallbacks(0);
      // SQLITE_FULL and I/O errors have already rolled back.
      if (this.connection.inTransaction) {
        this.connection.exec("ROLLBACK");
      }
    }
  }

  /** Defers a side effect, such as a broadcast, until the outermost transaction commits. A rollback discards it. */
  runAfterCommit(callback) {
    this.#afterCommitCallbacks.push(callback);
    this.#runCommittedCallbacks();
  }

  /** Undoes a change in memory if the current transaction, or one around it, is rolled back. */
  runAfterRollback(callback) {
    if (this.connection.inTransaction) {
      this.#rollbackCallbacks.push(callback);
    }
  }

  #runRollbackCallbacks(firstIndex) {
    for (const callback of this.#rollbackCallbacks.splice(firstIndex).reverse()) {
      callback();
    }
  }

  #runCommittedCallbacks() {
    if (this.connection.inTransaction) {
      return;
    }
    this.#rollbackCallbacks = [];
    for (const callback of this.#afterCommitCallbacks.splice(0)) {
      try {
        callback();
      } catch (error) {
        // The write is durable, so its caller must not be told that it failed.
        this.#logger.error({ err: error }, "after-commit callback failed");
      }
    }
  }

  /**
   * Like runInTransaction, but all work queued in one event-loop turn shares one commit, and so one fsync.
   * Work runs in call order, each in its own savepoint. The promise settles after the commit.
   */
  runInGroupCommit(work) {
    return new Promise((resolve, reject) => {
      if (this.#queuedWrites.length === 0) {
        setImmediate(() => this.#commitQueuedWrites());
      }
      this.#queuedWrites.push({ work, resolve, reject });
    });
  }

  #commitQueuedWrites() {
    const writes = this.#queuedWrites.splice(0);
    if (writes.length === 0) {
      return;
    }
    try {
      const outcomes = this.runInTransaction(() => writes.map(({ work }) => this.#runInSavepoint(work)));
      outcomes.forEach(({ error, result }, index) =>
        error ? writes[index].reject(error) : writes[index].resolve(result),
      );
    } catch (error) {
      writes.forEach(({ reject }) => reject(error));
    }
  }

  #runInSavepoint(work) {
    try {
      return { result: this.runInTransaction(work) };
    } catch (error) {
      // SQLITE_FULL and I/O errors roll back the outer transaction too, which fails the whole group.
      if (!this.connection.inTransaction) {
        throw error;
      }
      return { error };
    }
  }

  close() {
    this.#commitQueuedWrites();
    this.connection.close();
  }
}
