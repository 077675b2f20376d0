import { batchesOf } from '@/lib/batches';
import type { OnProgress } from '@/lib/progress';

const STRETCH_MS = 80;
const STRETCH_LENGTH = 500;
let drawnAt = 0;

/** Reading runs on the thread that draws, so now and then it stands aside for the progress bar. */
export async function letScreenDraw(): Promise<void> {
  if (performance.now() - drawnAt < STRETCH_MS) return;
  await new Promise((resume) => setTimeout(resume));
  drawnAt = performance.now();
}

export async function visitPaced<T>(
  values: readonly T[],
  visit: (value: T) => void,
  onProgress?: OnProgress,
): Promise<void> {
  const batches = batchesOf(values, STRETCH_LENGTH);
  for (const [index, batch] of batches.entries()) {
    batch.forEach((value) => visit(value));
    onProgress?.((index + 1) / batches.length);
    await letScreenDraw();
  }
}
