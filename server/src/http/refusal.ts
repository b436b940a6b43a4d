/** A request that we turn down on purpose. Thrown anywhere, it becomes `{code, message}`. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string
  ) {
    super(message);
  }
}

/** Also the answer for a record that exists but isn't the caller's to see. */
export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `There is no such ${what}.`);
}
