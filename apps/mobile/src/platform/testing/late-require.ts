/** Each would have closed the app. */
export const fatalErrors: unknown[] = [];

/** As Metro's `require` is after the start: what a module throws as it loads is fatal, and no caller can catch it. */
export function lateRequire(load: () => unknown): unknown {
  try {
    return load();
  } catch (error) {
    fatalErrors.push(error);
    return undefined;
  }
}
