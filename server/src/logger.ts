import { pino, type DestinationStream, type Logger } from 'pino';
import { hasErrorCode } from './error-code.js';

/** Set by Node, SQLite and nodemailer; command is an SMTP verb without its argument. */
const LOGGED_PROPERTIES = ['code', 'syscall', 'command', 'responseCode'];

function getStackFrames({ stack = '', message }: Error): string[] {
  // A multi-line message can hold a line that looks like a frame.
  return stack.split('\n').filter((line) => line.startsWith('    at ') && !message.includes(line));
}

/**
 * Omits whatever can quote user input: SMTP messages name the recipient, and JSON messages quote
 * the body. The message of an SQLite error is kept, because it holds SQL without bound values.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const properties = Object.entries(error).filter(([name]) => LOGGED_PROPERTIES.includes(name));
  return {
    type: error.name,
    ...Object.fromEntries(properties),
    message: hasErrorCode(error, /^SQLITE_/) ? error.message : undefined,
    frames: getStackFrames(error),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
