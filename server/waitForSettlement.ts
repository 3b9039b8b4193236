/** Resolves when `promise` settles or after `timeoutMs`, whichever is first. Never rejects. */
export function waitForSettlement(promise: Promise<unknown>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs).unref();
    const stopWaiting = (): void => {
      clearTimeout(timer);
      resolve();
    };
    promise.then(stopWaiting, stopWaiting);
  });
}
