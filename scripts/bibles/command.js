/** A fault in what the person typed or supplied, which needs no stack trace. */
export class InputError extends Error {}

export const runCommand = command =>
  command().catch(error => {
    const isInput =
      error instanceof InputError || error.code?.startsWith('ERR_PARSE_ARGS');
    console.error(isInput ? error.message : error);
    process.exitCode = 1;
  });
