import { LIMITS } from "@frontbench/shared/limits.js";
import { markCodeUsed } from "../../db/queries/accounts/oneTimeCodes.queries.js";
import { findUserByEmail, selectUsersByPhone, updatePasswordHash } from "../../db/queries/accounts/users.queries.js";
import { ApiError } from "../../errors.js";
import { hashPassword } from "../../passwords.js";
import { isStaff } from "../access.service.js";
import { hashRecipient, issueCode, verifyCode } from "./oneTimeCodes.service.js";
import { getProfile } from "./profile.service.js";
import {
  assertAddressCanSignIn,
  clearAccountFailures,
  isAccountPassword,
  recordFailedAccount,
} from "./signInLimits.service.js";
import { issueToken, revokeUserTokens } from "./tokens.service.js";

const SIGN_IN_CODE = { channel: "sms", digitCount: LIMITS.signInCodeLength, lifetimeMin: 5 };
const PASSWORD_RESET_CODE = { channel: "mail", digitCount: LIMITS.passwordResetCodeLength, lifetimeMin: 30 };

function recordFailure(context, recipient, clientAddress) {
  recordFailedAccount(context, { recipientHash: hashRecipient(context.config, recipient), clientAddress });
}

/**
 * Returns the `accounts` that a code on `phone` may open. A student, even one who has left, can read the SMS on a
 * shared phone, so a staff account is not among them; `hasStaffAccount` says that one was left out.
 */
function getPhoneAccounts(context, { phone, clientAddress }) {
  assertAddressCanSignIn(context, clientAddress);
  const users = selectUsersByPhone(context.database, phone);
  const activeUsers = users.filter((user) => user.deactivatedAt === null);
  if (activeUsers.length === 0) {
    recordFailure(context, phone, clientAddress);
    throw new ApiError(403, "NOT_ENROLLED", "phone does not belong to an enrolled user");
  }
  const isSharedWithStudent = users.some((user) => user.role === "student");
  const accounts = isSharedWithStudent ? activeUsers.filter((user) => !isStaff(user)) : activeUsers;
  if (accounts.length === 0) {
    throw new ApiError(
      403,
      "STAFF_PASSWORD_REQUIRED",
      "phone is shared with a student, so staff must use email and password",
    );
  }
  return {
    accounts: accounts.toSorted((first, second) => first.name.localeCompare(second.name)),
    hasStaffAccount: accounts.length < activeUsers.length,
  };
}

function getEmailAccount(context, { email, clientAddress }) {
  assertAddressCanSignIn(context, clientAddress);
  const account = findUserByEmail(context.database, email);
  if (!account || account.deactivatedAt !== null) {
    recordFailure(context, email, clientAddress);
    throw new ApiError(403, "NOT_ENROLLED", "email does not belong to an enrolled user");
  }
  return account;
}

function signInAccount(context, account) {
  return { token: issueToken(context, account.id), role: account.role, user: getProfile(context, account.id) };
}

export function buildSignInSms(phone, code) {
  const text = `${code} is your Frontbench sign-in code. It is valid for ${SIGN_IN_CODE.lifetimeMin} minutes. Do not share it.`;
  return { to: phone, text, code };
}

export async function requestSignInCode(context, { phone, clientAddress }) {
  if (!context.smsGateway) {
    throw new ApiError(503, "SMS_NOT_CONFIGURED", "neither SMS_PROVIDER_FILE nor SMS_GATEWAY_URL is set");
  }
  const [account] = getPhoneAccounts(context, { phone, clientAddress }).accounts;
  await issueCode(context, { recipient: account.phone, clientAddress, ...SIGN_IN_CODE }, (code) =>
    context.smsGateway.sendSms(buildSignInSms(account.phone, code)),
  );
}

/** `input` is {phone, code, userId, clientAddress, idempotencyKey}. */
export function signInWithCode(context, input) {
  const { phone, userId } = input;
  const { accounts, hasStaffAccount } = getPhoneAccounts(context, input);
  const verifiedCode = verifyCode(context, phone, input);
  if (userId === undefined && (accounts.length > 1 || hasStaffAccount)) {
    return { accounts: accounts.map(({ id, name, role }) => ({ id, name, role })), hasStaffAccount };
  }
  const account = userId === undefined ? accounts[0] : accounts.find(({ id }) => id === userId);
  if (!account) {
    throw new ApiError(403, "NOT_ENROLLED", "userId is not one of the accounts offered for phone");
  }
  return context.database.runInTransaction(() => {
    markCodeUsed(context.database, verifiedCode, context.clock.getTime());
    return signInAccount(context, account);
  });
}

/** `input` is {email, password, clientAddress}. */
export async function signInWithPassword(context, input) {
  const account = getEmailAccount(context, input);
  const isMatch = await isAccountPassword(context, account, input.password, input.clientAddress);
  // The password can be reset while it is being hashed, so the account is read again.
  if (!isMatch || getEmailAccount(context, input).passwordHash !== account.passwordHash) {
    recordFailure(context, input.email, input.clientAddress);
    throw new ApiError(401, "INVALID_CREDENTIALS", "password is incorrect");
  }
  return signInAccount(context, account);
}

export async function requestPasswordReset(context, { email, clientAddress }) {
  if (!context.mailer) {
    throw new ApiError(503, "MAIL_NOT_CONFIGURED", "SMTP_URL is not set");
  }
  const account = getEmailAccount(context, { email, clientAddress });
  await issueCode(context, { recipient: account.email, clientAddress, ...PASSWORD_RESET_CODE }, (code) =>
    context.mailer.sendMail({
      to: account.email,
      subject: "Reset your Frontbench password",
      text:
        `Enter this code in the Frontbench app to choose a new password: ${code}\n\n` +
        `It is valid for ${PASSWORD_RESET_CODE.lifetimeMin} minutes. If you did not ask for it, ignore this mail.\n`,
    }),
  );
}

/**
 * Sets the password, signs every other device out and signs the caller in.
 * `input` is {email, code, password, clientAddress, idempotencyKey}.
 */
export async function resetPassword(context, input) {
  const passwordHash = await hashPassword(input.password);
  const account = getEmailAccount(context, input);
  const verifiedCode = verifyCode(context, input.email, input);
  return context.database.runInTransaction(() => {
    markCodeUsed(context.database, verifiedCode, context.clock.getTime());
    updatePasswordHash(context.database, account.id, passwordHash);
    clearAccountFailures(context, account.id);
    revokeUserTokens(context, account.id);
    return signInAccount(context, account);
  });
}
