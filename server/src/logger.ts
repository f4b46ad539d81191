import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Omits error.message and every other property that can quote user input: SMTP errors name the
 * recipient, and JSON errors quote the body.
 */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
