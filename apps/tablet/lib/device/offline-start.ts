/** An installed app has its own files at hand. */
export function keepAppForOfflineStart(): void {}
