export function registerFeeRoutes() {}
