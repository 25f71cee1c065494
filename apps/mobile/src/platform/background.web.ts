/** A browser sends only while a tab is open. */
export function runInBackground(_work: () => Promise<void>): void {}
