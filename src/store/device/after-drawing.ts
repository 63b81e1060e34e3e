const SETTLE_MS = 200;

const pause = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/** For work that can wait until the screen that is being drawn is in sight. */
export async function afterDrawing(): Promise<void> {
  // The wait counts from the end of the task that draws, however long a slow phone takes over it.
  await pause(0);
  await pause(SETTLE_MS);
}

/** Returns a way to call it off. */
export function afterNextPaint(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
