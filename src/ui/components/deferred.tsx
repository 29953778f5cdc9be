import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
  children: ReactNode;
  /** Shown until `children` are mounted. */
  fallback?: ReactNode;
}

/** Mounts `children` in an interruptible render after the first frame of its parent. */
export function Deferred({ children, fallback = null }: DeferredProps): ReactNode {
  return useDeferredValue(true, false) ? children : fallback;
}
