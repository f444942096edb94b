/** Props for a view whose taps leave the focus in the field being typed in. On a phone they do so already. */
export const keepsFocus: object = {};
