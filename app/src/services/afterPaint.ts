/** An app in the background paints nothing, and must not wait for ever. */
const LONGEST_WAIT_MS = 1000;

let next: Promise<void> | undefined;

/** Resolves once the next frame has been drawn. */
export function afterPaint(): Promise<void> {
  next ??= new Promise<void>(resolve => {
    const giveUp = setTimeout(resolve, LONGEST_WAIT_MS);
    requestAnimationFrame(() => {
      clearTimeout(giveUp);
      setTimeout(resolve, 0);
    });
  }).then(() => {
    next = undefined;
  });
  return next;
}
