/** The longest time that a job runs before it lets the UI handle input and draw. */
const TIME_SLICE_MS = 30;

/** The controls of a long operation. */
export interface Job {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Records `byteCount` bytes of work. Rejects once the job is aborted. */
export type ProgressReporter = (byteCount: number) => Promise<void>;

export function throwIfAborted({ signal }: Job): void {
  if (signal?.aborted) throw new Error('the job was aborted');
}

export function createProgressReporter(job: Job, totalByteCount: number): ProgressReporter {
  let doneByteCount = 0;
  let sliceStart = performance.now();
  return async (byteCount) => {
    doneByteCount += byteCount;
    if (performance.now() - sliceStart >= TIME_SLICE_MS) {
      job.onProgress?.(Math.min(doneByteCount / Math.max(totalByteCount, 1), 1));
      await new Promise((resolve) => setTimeout(resolve));
      sliceStart = performance.now();
    }
    throwIfAborted(job);
  };
}
