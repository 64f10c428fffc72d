/** A failure that the app shows as the translation of `errors.<reason>`, with `details` as its parameters. */
export class ServiceError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'ServiceError';
    this.reason = reason;
    this.details = details;
  }
}
