/** Runs `callback` once the pending updates have been drawn. */
export function runAfterFrame(callback: () => void): void {
  // The first callback runs before the next frame is drawn, and the second after it.
  requestAnimationFrame(() => requestAnimationFrame(callback));
}
