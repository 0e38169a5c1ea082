import type { StepListener } from '@/lib/backup/backupFile';

/** Long enough for a frame, so that a step's name is drawn before its work blocks the thread. */
const RENDER_DELAY_MS = 50;

interface StepTask<Step, Result> {
  work(onStep: StepListener<Step>): Promise<Result>;
  onStep(step: Step): void;
  onResult(result: Result): void;
  onError(error: unknown): void;
}

/** Runs one long task at a time. Key derivation cannot be aborted, so cancel ignores its result. */
export function createStepRunner() {
  let currentTask: object | null = null;

  return {
    async runTask<Step, Result>(task: StepTask<Step, Result>) {
      currentTask = task;
      try {
        const result = await task.work(async (step) => {
          if (currentTask !== task) throw new Error('The task was cancelled');
          task.onStep(step);
          await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
        });
        if (currentTask === task) task.onResult(result);
      } catch (error) {
        if (currentTask === task) task.onError(error);
      }
    },

    cancelTask() {
      currentTask = null;
    },
  };
}
