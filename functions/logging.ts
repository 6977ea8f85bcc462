import * as logger from 'firebase-functions/logger';

/** Logs an error's type, code and stack frames. Its message may quote personal data, so it is omitted. */
export function logError(operation: string, error: unknown): void {
  const details = error instanceof Error && {
    errorName: error.name,
    errorCode: 'code' in error ? error.code : undefined,
    stackFrames: error.stack?.split('\n').filter((line) => /^ {4}at /.test(line)),
  };
  logger.error(`${operation} failed`, { ...details });
}
