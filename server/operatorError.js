/** A mistake that whoever runs the command can mend, so it needs no stack trace. */
export class OperatorError extends Error {}

/** Prints such a mistake and fails the process. Any other error is thrown on. */
export const reportOperatorError = error => {
  if (!(error instanceof OperatorError)) {
    throw error;
  }
  console.error(error.message);
  process.exitCode = 1;
};
