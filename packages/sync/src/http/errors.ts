/** The API itself said no. Only this kind of answer may end a session or a membership. */
export class ApiRefusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** The whole `error` object of the answer. */
    readonly details: Readonly<Record<string, unknown>> = {},
  ) {
    super(message);
    this.name = 'ApiRefusal';
  }
}

/** No signal, a time-out, or an answer that is not the API's, such as a proxy's or a captive portal's page. */
export class Unreachable extends Error {
  constructor(message: string = "Can't reach the server, try again", options?: ErrorOptions) {
    super(message, options);
    this.name = 'Unreachable';
  }
}

export function isRefusal(error: unknown, ...statuses: number[]): error is ApiRefusal {
  return error instanceof ApiRefusal && statuses.includes(error.status);
}

export function signedOut(): ApiRefusal {
  return new ApiRefusal(401, 'signed_out', 'Sign in again to go on.');
}
