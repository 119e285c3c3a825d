/** A fault in the set-up. Its message tells the operator what to do, so it needs no stack trace. */
export class StartupError extends Error {}
