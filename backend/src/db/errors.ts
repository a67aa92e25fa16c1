import { DrizzleQueryError } from 'drizzle-orm';

export class DatabaseStopped extends Error {
  constructor(reason: string) {
    super(`The embedded database has stopped: ${reason}.`);
  }
}

function driverError(error: unknown): { code?: unknown; message?: string } {
  const inner = error instanceof DrizzleQueryError ? error.cause : error;
  return inner instanceof Error ? inner : {};
}

export const isUniqueViolation = (error: unknown) => driverError(error).code === '23505';

/** A row that the statement refers to was deleted a moment earlier. */
export const isMissingReference = (error: unknown) => driverError(error).code === '23503';

// SQL states for a lost connection, a deadlock, a full disk or pool, a shutdown and a read-only standby;
// then the system's codes for a host that does not answer.
const TEMPORARY_CODE =
  /^(08...|40001|40P01|53...|57...|25006|ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)$/;
// `pg` gives these no code.
const TEMPORARY_MESSAGE =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect|^Query read timeout/;

export function isUnavailable(error: unknown): boolean {
  const cause = driverError(error);
  const { code, message = '' } = cause;
  return (
    cause instanceof DatabaseStopped || TEMPORARY_CODE.test(String(code)) || TEMPORARY_MESSAGE.test(message)
  );
}
