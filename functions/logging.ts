import * as logger from 'firebase-functions/logger';

// Long enough to be a sign-in code or a phone number.
const LONG_NUMBERS = /\d{6,}/g;

function getErrorCode(error: Error): string | undefined {
  return 'code' in error ? String(error.code).replace(LONG_NUMBERS, '[redacted]') : undefined;
}

/** Logs an error's type, code and stack frames. Its message may quote personal data, so it is omitted. */
export function logError(operation: string, error: unknown): void {
  const details = error instanceof Error && {
    errorName: error.name,
    errorCode: getErrorCode(error),
    stackFrames: error.stack?.split('\n').filter((line) => /^ {4}at /.test(line)),
  };
  logger.error(`${operation} failed`, { ...details });
}
