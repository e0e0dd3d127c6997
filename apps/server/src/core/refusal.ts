export type FieldMessages = Record<string, string>;

/** The one error that operations throw on purpose. Its message is a sentence for people. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly errors?: FieldMessages,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const refuse = {
  /** 400: `field` is a path into the request, such as `lines.0.qty`. */
  field: (field: string, message: string): Refusal =>
    new Refusal(400, 'invalid', message, { [field]: message }),
  signedOut: (): Refusal => new Refusal(401, 'signed_out', 'Sign in to continue.'),
  notAllowed: (message = 'You are not allowed to do this.'): Refusal =>
    new Refusal(403, 'not_allowed', message),
  missing: (what: string): Refusal => new Refusal(404, 'not_found', `That ${what} was not found.`),
  /** 409: the record's present state forbids it. */
  conflict: (code: string, message: string, field?: string): Refusal =>
    new Refusal(409, code, message, field ? { [field]: message } : undefined),
  tooLarge: (message: string): Refusal => new Refusal(413, 'too_large', message),
};

/** The row that a scoped query found. Another lab's or client's record is simply not there. */
export function found<Row>([row]: readonly Row[], what: string): Row {
  if (row === undefined) throw refuse.missing(what);
  return row;
}
