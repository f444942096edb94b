/** A list's own cell serves on a phone, whose screen readers go by position. */
export const ListCell = undefined;
