export function createErrorResult(code, details = {}) {
  return { ok: false, error: { code, ...details } };
}

/** Returns "ok" or the error code of a callable's `result`. */
export function getOutcome(result) {
  return result.ok ? 'ok' : result.error.code;
}
