import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../capture-services';

const TASK_NAME = 'upload-queue';
// The shortest interval that Android's WorkManager accepts.
const MINIMUM_INTERVAL_MINUTES = 15;

export const deviceBackgroundTask: BackgroundTask = {
  register(runTask) {
    defineTask(TASK_NAME, async () => {
      await runTask();
      return BackgroundTaskResult.Success;
    });
    return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  },
};
