/** A fault in content/, which its author can mend from the message alone. */
export class ContentError extends Error {
  constructor(file, cause) {
    super(`content/${file}: ${cause}`);
    this.name = 'ContentError';
  }
}

/** Runs a command, and shows a fault in the content without a stack trace. */
export const runCommand = async command => {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof ContentError ? error.message : error);
    process.exitCode = 1;
  }
};
