import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'send-unsent-work';
/** The least that Android allows. Both systems wait for a network, and iOS chooses its own moments. */
const EVERY_MINUTES = 15;

/** Has the system call `work` now and then, with the app closed or the phone locked. Call it as the bundle loads. */
export function runInBackground(work: () => Promise<void>): void {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // Where the system refuses, the work goes when the app is next opened.
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(() => undefined);
}
