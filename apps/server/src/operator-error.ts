/** A fault that whoever runs the server can mend. The command line prints its message and no stack. */
export class OperatorError extends Error {}
