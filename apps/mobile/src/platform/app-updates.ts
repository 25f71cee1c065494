/** Phones get new versions from their store. */
export function watchForUpdates(_onReady: (install: () => void) => void): void {}

export function lookForUpdate(): void {}
