import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in an interruptible render after the first frame of its parent. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
