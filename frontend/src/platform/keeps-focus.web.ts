/** A browser moves the focus when the button goes down, before the press has counted. */
export const keepsFocus: object = { onMouseDown: (event: Event) => event.preventDefault() };
