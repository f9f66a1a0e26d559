/** A problem that whoever runs the command can mend. Only its message is printed. */
export class OperatorError extends Error {}
