import type { TaskManagerError, TaskManagerTaskExecutor } from 'expo-task-manager';

import { getDeviceState } from './locationDeviceState';

export function defineTask(taskName: string, executor: TaskManagerTaskExecutor): void {
  getDeviceState().ios.taskExecutors.set(taskName, executor);
}

/** The native side sends an empty `data` object along with an `error`. */
export async function executeTask(
  taskName: string,
  { data = {}, error = null }: { data?: object; error?: TaskManagerError | null },
): Promise<void> {
  const { registeredTasks, taskExecutors } = getDeviceState().ios;
  const executor = taskExecutors.get(taskName);
  if (executor === undefined) {
    // The library unregisters a task that JavaScript has not defined.
    registeredTasks.delete(taskName);
    return;
  }
  await executor({ data, error, executionInfo: { eventId: 'event', taskName } });
}
