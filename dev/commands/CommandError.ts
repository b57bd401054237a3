/** An expected failure: the command prints its message on one line, without a stack trace. */
export class CommandError extends Error {}
