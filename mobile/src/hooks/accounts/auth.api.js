import { useState } from "react";
import { useApp } from "../useApp.js";

/** The requests that need no account. A code that is sent again from the same screen also works after a lost response. */
export function useAuthRequests() {
  const { publicHttpClient: client, adapters } = useApp();
  const [idempotencyKey] = useState(() => adapters.createUuid());
  return {
    requestCode: ({ phone }) => client.post("/auth/otp/request", { phone }),
    verifyCode: (fields) => client.post("/auth/otp/verify", fields, { idempotencyKey }),
    verifyPassword: (fields) => client.post("/auth/login", fields),
    requestPasswordReset: ({ email }) => client.post("/auth/password-reset/request", { email }),
    resetPassword: (fields) => client.post("/auth/password-reset/confirm", fields, { idempotencyKey }),
  };
}
