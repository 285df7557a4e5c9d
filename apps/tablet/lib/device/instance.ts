/** A device runs one copy of the app, so there is never another to wait for. */
export async function becomeOnlyInstance(_onWaiting: () => void): Promise<void> {}

/** The server that handed out this copy of the app. A device has to be told where it is. */
export const ownServer: string | null = null;

/** Tries again after the database could not be opened. */
export const startAfresh = (start: () => Promise<void>): void => void start();
