/** An expected failure. It is answered as `{error: {code, message, ...details}}`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function notFound(what: string): ApiError {
  return new ApiError(404, 'not_found', `There is no such ${what}.`);
}

export function signedOut(): ApiError {
  return new ApiError(401, 'signed_out', 'You are signed out. Sign in again.');
}

export function tooFast(message: string, retryAfterSeconds: number): ApiError {
  return new ApiError(429, 'too_fast', message, { retryAfterSeconds });
}

export function damaged(): ApiError {
  return new ApiError(
    503,
    'damaged',
    "The server's database is damaged. Whoever runs it must restore a backup.",
  );
}
