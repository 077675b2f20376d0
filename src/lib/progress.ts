/** Hears how much of a long job is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** Reports one stage's own progress as the stretch `from` to `to` of the whole job. */
export function stageOf(onProgress: OnProgress | undefined, from: number, to: number): OnProgress {
  return (share) => onProgress?.(from + share * (to - from));
}
