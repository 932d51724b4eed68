// Keys of the users that startSchool returns.

export const BATCH_USER_KEYS = ["student", "parent", "teacher", "admin"];
export const OTHER_BATCH_USER_KEYS = ["otherStudent", "otherParent", "otherTeacher"];
export const USER_KEYS = [...BATCH_USER_KEYS, ...OTHER_BATCH_USER_KEYS];
