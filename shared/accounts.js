export const ROLES = ["student", "parent", "teacher", "admin"];

export const ACCOUNT_LIMITS = Object.freeze({
  admissionNumberLength: 40,
  searchTextLength: 100,
  newBatchesPerImport: 500,
  rosterRowsPerPhone: 12,
});

/** An admin must complete a deletion within this many days of its request. */
export const DELETION_PERIOD_DAYS = 30;
