const STATUSES = {
  token_refused: 401,
  wrong_credentials: 401,
  forbidden: 403,
  purchases_unavailable: 403,
  not_found: 404,
  email_taken: 409,
  too_large: 413,
  too_many_requests: 429,
  server_error: 500,
};

/** Thrown to answer a request with one of the codes in refusals.json. */
export class Refusal extends Error {
  constructor(code) {
    super(code);
    this.code = code;
    this.statusCode = STATUSES[code] ?? 400;
  }
}

const CODE = /^[a-z_]+$/;

/** The input as its schema cleans it. A schema's own message is a refusal's code. */
export const parseInput = (schema, input) => {
  const { data, error } = schema.safeParse(input);
  if (error) {
    const [{ message }] = error.issues;
    throw new Refusal(CODE.test(message) ? message : 'bad_request');
  }
  return data;
};
