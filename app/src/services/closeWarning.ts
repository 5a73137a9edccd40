/** A phone closes an app without asking it, so there is nothing to do. */
export const warnBeforeClosing = (): (() => void) => () => {};
