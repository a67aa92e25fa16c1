/** The SQL state or system code behind an error. Drizzle wraps the driver's error as its `cause`. */
export function errorCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  return 'code' in error && typeof error.code === 'string' ? error.code : errorCode(error.cause);
}

export const isUniqueViolation = (error: unknown) => errorCode(error) === '23505';
