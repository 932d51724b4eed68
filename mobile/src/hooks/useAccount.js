import { createContext, useContext } from "react";

export const AccountContext = createContext(null);
export const UserContext = createContext(null);

/** Returns the result of createAccount, which is stable until sign-out. */
export function useAccount() {
  return useContext(AccountContext);
}

/** Returns the signed-in user's profile, as GET /me gives it. */
export function useUser() {
  return useContext(UserContext);
}

/** Returns the account's one result of `createInstance(account)`. */
export function useAccountInstance(createInstance) {
  return useAccount().getInstance(createInstance);
}
