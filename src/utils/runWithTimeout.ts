/** Aborts `task` and rejects after `timeoutMs` or when `callerSignal` aborts. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  callerSignal: AbortSignal | undefined,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (callerSignal?.aborted) throw new Error('Aborted by the caller');
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const aborted = new Promise<never>((_, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new Error(`Aborted by the caller or after ${timeoutMs} ms`)),
    );
  });
  const timer = setTimeout(abort, timeoutMs);
  callerSignal?.addEventListener('abort', abort);
  try {
    return await Promise.race([task(controller.signal), aborted]);
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abort);
  }
}
