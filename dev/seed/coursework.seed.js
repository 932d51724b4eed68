export function seedCoursework() {}
