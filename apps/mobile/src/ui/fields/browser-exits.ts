/** Only a browser has ways out that go around the navigator. */
export function holdBrowserExits(_mayLeave: () => Promise<boolean>): () => void {
  return () => undefined;
}
