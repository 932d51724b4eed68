export function createPaymentGateway() {}
