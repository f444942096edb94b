/** Something that the operator can mend. The command prints its message with no stack trace, and exits with 1. */
export class Mistake extends Error {}
