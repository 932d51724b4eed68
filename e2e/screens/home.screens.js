export const SCREENS = ["student", "newStudent", "parent", "teacher", "admin"].map((login) => ({
  name: login,
  login,
  getPath: () => "/",
}));
