/** Notes how to close something that has just been opened. */
export type OnClose = (close: () => unknown) => void;

export interface Running {
  /** Closes each part, the last opened first. Calling it again waits for the same closing. */
  close(): Promise<void>;
}

/** Runs `open`. If that fails half way, what it had opened is closed, locks included. */
export async function openParts<Parts>(
  open: (onClose: OnClose) => Promise<Parts>,
): Promise<Parts & Running> {
  const closers: (() => unknown)[] = [];
  let closing: Promise<void> | undefined;

  async function closeRest(): Promise<void> {
    try {
      await closers.pop()?.();
    } finally {
      if (closers.length > 0) await closeRest();
    }
  }

  try {
    const parts = await open((close) => closers.push(close));
    return { ...parts, close: () => (closing ??= closeRest()) };
  } catch (error) {
    await Promise.allSettled([closeRest()]);
    throw error;
  }
}
