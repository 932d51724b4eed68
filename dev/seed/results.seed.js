export function seedResults() {}
