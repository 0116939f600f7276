import { BackgroundTaskResult, BackgroundTaskStatus, getStatusAsync, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "sync-notifications";
/** The shortest interval that Android allows. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call this while the entry point loads: the system runs the task without mounting any component. */
export async function scheduleBackgroundTask(runTask: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      (error: unknown) => {
        console.warn(`background task "${TASK_NAME}" failed`, error);
        return BackgroundTaskResult.Failed;
      },
    ),
  );
  // The status is Restricted in Expo Go and in the iOS simulator.
  if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
