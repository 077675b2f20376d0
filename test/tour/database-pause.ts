import type { Page } from '@playwright/test';

/** Queues all messages to the SQLite worker while `action` runs, so a pending state stays visible. */
export async function runWithDatabasePaused(
  page: Page,
  action: () => Promise<void>,
): Promise<void> {
  const resumeHandle = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const queuedCalls: (() => void)[] = [];
    Worker.prototype.postMessage = function (...args) {
      queuedCalls.push(() => postMessage.apply(this, args));
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      for (const call of queuedCalls) call();
    };
  });
  await action();
  await resumeHandle.evaluate((resume) => resume());
}
