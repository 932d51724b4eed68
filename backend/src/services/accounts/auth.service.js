import { LIMITS } from "@frontbench/shared/limits.js";
import { markCodeUsed } from "../../db/queries/accounts/auth.queries.js";
import {
  findUserByEmail,
  selectActiveUsersByPhone,
  updatePasswordHash,
} from "../../db/queries/accounts/users.queries.js";
import { ApiError } from "../../errors.js";
import { hashPassword } from "../../passwords.js";
import { isStaff } from "../access.service.js";
import { issueCode, verifyCode } from "./oneTimeCodes.service.js";
import { getProfile } from "./profile.service.js";
import { clearAccountFailures, isAccountPassword } from "./signInLimits.service.js";
import { issueToken, revokeUserTokens } from "./tokens.service.js";

const SIGN_IN_CODE = { digitCount: LIMITS.signInCodeLength, lifetimeMin: 5 };
const PASSWORD_RESET_CODE = { digitCount: LIMITS.passwordResetCodeLength, lifetimeMin: 30 };

/** A student can read the SMS on a shared phone, so staff accounts are not offered on such a number. */
function getPhoneAccounts({ database }, phone) {
  const accounts = selectActiveUsersByPhone(database, phone);
  if (accounts.length === 0) {
    throw new ApiError(403, "NOT_ENROLLED", "phone does not belong to an enrolled user");
  }
  const isSharedWithStudent = accounts.some((account) => account.role === "student");
  return isSharedWithStudent ? accounts.filter((account) => !isStaff(account)) : accounts;
}

function getEmailAccount({ database }, email) {
  const account = findUserByEmail(database, email);
  if (!account || account.deactivatedAt !== null) {
    throw new ApiError(403, "NOT_ENROLLED", "email does not belong to an enrolled user");
  }
  return account;
}

function signInAccount(context, account) {
  return { token: issueToken(context, account.id), role: account.role, user: getProfile(context, account.id) };
}

export async function requestSignInCode(context, { phone }) {
  if (!context.smsGateway) {
    throw new ApiError(503, "SMS_NOT_CONFIGURED", "SMS_GATEWAY_URL is not set");
  }
  const [account] = getPhoneAccounts(context, phone);
  await issueCode(context, { recipient: account.phone, ...SIGN_IN_CODE }, (code) =>
    context.smsGateway.sendSms({
      to: account.phone,
      text: `${code} is your Frontbench sign-in code. It is valid for ${SIGN_IN_CODE.lifetimeMin} minutes. Do not share it.`,
    }),
  );
}

export function signInWithCode(context, { phone, code, userId }) {
  const accounts = getPhoneAccounts(context, phone);
  const codeId = verifyCode(context, phone, code);
  if (userId === undefined && accounts.length > 1) {
    return { accounts: accounts.map(({ id, name, role }) => ({ id, name, role })) };
  }
  const account = userId === undefined ? accounts[0] : accounts.find(({ id }) => id === userId);
  if (!account) {
    throw new ApiError(403, "NOT_ENROLLED", "userId is not one of the accounts offered for phone");
  }
  return context.database.runInTransaction(() => {
    markCodeUsed(context.database, codeId, context.clock.getTime());
    return signInAccount(context, account);
  });
}

export async function signInWithPassword(context, { email, password }) {
  const account = getEmailAccount(context, email);
  const isMatch = await isAccountPassword(context, account, password);
  // The password can be reset while it is being hashed, so the account is read again.
  if (!isMatch || getEmailAccount(context, email).passwordHash !== account.passwordHash) {
    throw new ApiError(401, "INVALID_CREDENTIALS", "password is incorrect");
  }
  return signInAccount(context, account);
}

export async function requestPasswordReset(context, { email }) {
  if (!context.mailer) {
    throw new ApiError(503, "MAIL_NOT_CONFIGURED", "SMTP_URL is not set");
  }
  const account = getEmailAccount(context, email);
  await issueCode(context, { recipient: account.email, ...PASSWORD_RESET_CODE }, (code) =>
    context.mailer.sendMail({
      to: account.email,
      subject: "Reset your Frontbench password",
      text:
        `Enter this code in the Frontbench app to choose a new password: ${code}\n\n` +
        `It is valid for ${PASSWORD_RESET_CODE.lifetimeMin} minutes. If you did not ask for it, ignore this mail.\n`,
    }),
  );
}

/** Sets the password, signs every other device out and signs the caller in. */
export async function resetPassword(context, { email, code, password }) {
  const passwordHash = await hashPassword(password);
  const account = getEmailAccount(context, email);
  const codeId = verifyCode(context, email, code);
  return context.database.runInTransaction(() => {
    markCodeUsed(context.database, codeId, context.clock.getTime());
    updatePasswordHash(context.database, account.id, passwordHash);
    clearAccountFailures(context, account.id);
    revokeUserTokens(context, account.id);
    return signInAccount(context, account);
  });
}
