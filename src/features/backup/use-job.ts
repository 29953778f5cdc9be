import { useEffect, useRef, useState } from 'react';
import type { Job } from '@/core/storage/job';

interface JobRunner {
  /** From 0 to 1. Undefined while no job is running. */
  progress?: number;
  /** What the latest job threw. A canceled job has no error. */
  error?: unknown;
  runJob: (operation: (job: Job) => Promise<void>) => void;
  cancelJob: () => void;
}

/** Runs one long operation at a time, and aborts it when the caller unmounts. */
export function useJob(): JobRunner {
  const [state, setState] = useState<Pick<JobRunner, 'progress' | 'error'>>({});
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function runJob(operation: (job: Job) => Promise<void>): void {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ progress: 0 });
    operation({ signal: controller.signal, onProgress: (progress) => setState({ progress }) })
      .then(
        () => setState({}),
        (error: unknown) => setState(controller.signal.aborted ? {} : { error }),
      )
      .finally(() => (controllerRef.current = undefined));
  }

  return { ...state, runJob, cancelJob: () => controllerRef.current?.abort() };
}
