import { pino, type DestinationStream, type Logger } from 'pino';

/** A database error's other properties can quote the values of a row, tokens and codes among them. */
function describeError({ name, code, message, stack }: NodeJS.ErrnoException): object {
  return { name, code, message, stack };
}

/** One JSON object a line, on standard output unless told otherwise. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination,
  );
}
