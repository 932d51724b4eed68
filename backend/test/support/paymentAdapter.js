import { createPaymentGateway } from "../../src/adapters/paymentGateway.js";
import { startSchool } from "./school.js";

/** Starts a school with the production payment adapter. `environment` must point it at a mock. */
export async function startSchoolWithPaymentAdapter(testContext, environment, timeoutMs) {
  const school = await startSchool(testContext, { environment });
  const { config, database, context } = school.server;
  context.paymentGateway = createPaymentGateway({ ...config.payments, timeoutMs }, database);
  return school;
}
