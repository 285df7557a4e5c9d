export const haptics = { tap: (): void => {}, success: (): void => {} };
