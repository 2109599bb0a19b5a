/** A problem that whoever runs the server can fix. The command prints it with no stack trace. */
export class OperatorError extends Error {}
