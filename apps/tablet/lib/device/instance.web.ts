const LOCK = "sales-crm-database";

let held: Promise<void> | undefined;

/** One tab at a time can open the database. A second waits here until the first is closed. */
export async function becomeOnlyInstance(onWaiting: () => void): Promise<void> {
  if (!window.isSecureContext) {
    throw new Error("A browser can only store orders at an https:// address or on localhost.");
  }
  held ??= new Promise((acquired) => {
    const holdForGood = (): Promise<never> => new Promise(() => acquired());
    void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return holdForGood();
      onWaiting();
      return navigator.locks.request(LOCK, holdForGood);
    });
  });
  await held;
  // Asks the browser not to clear waiting orders when its disk runs low.
  void navigator.storage.persist();
}

export const ownServer: string | null = window.location.origin;

/** SQLite's worker never recovers from a failed start, and only a reload brings a new one. */
export const startAfresh = (): void => window.location.reload();
