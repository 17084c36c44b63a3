/**
 * `refused`: the server rejected the request, so repeating it fails again.
 * `unreachable`: no usable response arrived, so a later attempt can succeed.
 */
export type ServerApiErrorCode = 'unreachable' | 'refused';

export class ServerApiError extends Error {
  readonly code: ServerApiErrorCode;

  constructor(
    code: ServerApiErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ServerApiError';
    this.code = code;
  }
}
