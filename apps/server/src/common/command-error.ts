/** A failure that the person at the terminal can mend. Its message is shown without a stack. */
export class CommandError extends Error {}
