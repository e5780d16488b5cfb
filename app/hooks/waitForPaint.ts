/** Resolves after the next frame, so that a progress indicator is on screen before blocking work starts. */
export function waitForPaint(): Promise<void> {
  return new Promise(resolve => {
    requestAnimationFrame(() => setTimeout(resolve, 0));
  });
}
