import type { Logger } from 'pino';

/** Runs work that no request waits for. A failure is logged and affects nothing else. */
export interface BackgroundTasks {
  start(name: string, task: () => Promise<unknown>): void;
  /** Resolves once no task is running, including those that other tasks start. */
  waitUntilIdle(): Promise<void>;
}

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const runningTasks = new Set<Promise<unknown>>();
  return {
    start(name, task) {
      const promise = task()
        .catch((error: unknown) => logger.error({ error, task: name }, 'Background task failed'))
        .finally(() => runningTasks.delete(promise));
      runningTasks.add(promise);
    },
    async waitUntilIdle() {
      while (runningTasks.size > 0) await Promise.all(runningTasks);
    },
  };
}
