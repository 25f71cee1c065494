import { destination as fileDestination, pino, type DestinationStream, type Logger } from 'pino';

/** A database error's other properties can quote the values of a row, tokens and codes among them. */
function describeError({ name, code, message, stack }: NodeJS.ErrnoException): object {
  return { name, code, message, stack };
}

/** A log that cannot be written, as on a full disk, drops lines and leaves the server running. */
function standardOutput(): DestinationStream {
  return fileDestination({ sync: true, maxLength: 2 ** 20 }).on('error', () => {});
}

/** One JSON object a line, on standard output unless told otherwise. */
export function createLog(level: string, destination: DestinationStream = standardOutput()): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination,
  );
}
