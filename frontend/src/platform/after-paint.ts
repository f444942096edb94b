/** A hidden page paints nothing, and must not hold its work back for that. */
const AT_MOST_MS = 1_000;

/** Runs once the next frame is on screen. Returns the way to cancel. */
export function afterPaint(run: () => void): () => void {
  let timer = setTimeout(finish, AT_MOST_MS);
  // A frame's callback runs just before its paint, and a timer set there just after.
  const frame = requestAnimationFrame(() => {
    clearTimeout(timer);
    timer = setTimeout(finish);
  });

  function cancel(): void {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  }

  function finish(): void {
    cancel();
    run();
  }

  return cancel;
}
