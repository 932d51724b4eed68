export function seedFees() {}
