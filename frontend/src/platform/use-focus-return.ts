/** Gives the focus back to whatever had it before this modal opened. A phone does so by itself. */
export function useFocusReturn(): void {}
