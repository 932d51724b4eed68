import { LIMITS } from "@frontbench/shared/limits.js";
import { HOUR_MS } from "@frontbench/shared/time.js";
import { findInstallationTime } from "../db/queries/health.queries.js";
import { readBackupOutcome } from "../storage/backupStatus.js";
import { readDiskSpace } from "../storage/diskSpace.js";
import { isSmsLimitReached } from "./accounts/signInLimits.service.js";

// A nightly backup is overdue by then.
const MAX_BACKUP_AGE_MS = 36 * HOUR_MS;
// The warning starts at this multiple of the reserve, so that there is time to act before uploads stop.
const LOW_SPACE_RESERVE_MULTIPLE = 2;

/** Returns the names of the conditions that the school's operator must act on. */
export function listServerWarnings(context) {
  const { config, clock, database, gatewayHealth } = context;
  const { freeBytes, reserveBytes } = readDiskSpace(config);
  const isDiskFull = freeBytes < reserveBytes + LIMITS.uploadBytes;
  const backup = readBackupOutcome(config);
  const hasBackupFailed = backup?.isSuccess === false;
  const backupAgeMs = clock.getTime() - (backup?.time ?? findInstallationTime(database) ?? clock.getTime());
  const conditions = {
    DISK_FULL: isDiskFull,
    DISK_SPACE_LOW: !isDiskFull && freeBytes < reserveBytes * LOW_SPACE_RESERVE_MULTIPLE,
    BACKUP_FAILED: hasBackupFailed,
    BACKUP_MISSING: !hasBackupFailed && backupAgeMs > MAX_BACKUP_AGE_MS,
    SMS_FAILING: gatewayHealth.isFailing("sms"),
    SMS_LIMIT_REACHED: isSmsLimitReached(context),
    MAIL_FAILING: gatewayHealth.isFailing("mail"),
    PUSH_FAILING: gatewayHealth.isFailing("push"),
    PAYMENTS_FAILING: gatewayHealth.isFailing("payments"),
  };
  return Object.keys(conditions).filter((name) => conditions[name]);
}
