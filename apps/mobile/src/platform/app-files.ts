/** Whether the app can start with no signal. A phone's files are installed with it. */
export async function areAppFilesStored(): Promise<boolean> {
  return true;
}
