/** A timer that can be brought forward but never put off, so steady writing cannot starve it. */
export function createAlarm(ring: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;

  function cancel() {
    clearTimeout(timer);
    dueAt = Infinity;
  }

  function within(delayMs: number) {
    const time = performance.now() + delayMs;
    if (time >= dueAt) return;
    cancel();
    dueAt = time;
    timer = setTimeout(() => {
      cancel();
      ring();
    }, delayMs);
  }

  return { within, cancel };
}
