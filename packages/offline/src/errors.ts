/** The rep asked for something that a rule forbids. The message is written for them. */
export class RuleError extends Error {
  constructor(
    message: string,
    /** The form field at fault, if one is. */
    readonly field?: string,
  ) {
    super(message);
  }
}

/** SQLite could not store a change, and nothing of it was kept. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super(
      "This tablet could not save that. Its storage may be full: free some space and try again.",
      {
        cause,
      },
    );
  }
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
