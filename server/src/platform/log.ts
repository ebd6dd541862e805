import { type DestinationStream, type Logger, pino } from 'pino';
import { codeOf } from './host-error';

export type Log = Logger;

// Messages of drivers and mail servers quote values and addresses, so an error
// is logged by its kind and its place alone.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: codeOf(error) || undefined,
    at: error.stack
      ?.slice(error.stack.indexOf(error.message) + error.message.length)
      .split('\n')
      .map(line => line.trim())
      .filter(line => line.startsWith('at ')),
  };
}

/** Log an error as `log.error({ err }, 'what failed')`. */
export function createLog(level: string, output?: DestinationStream): Log {
  return pino(
    {
      level,
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: label => ({ level: label }) },
      serializers: { err: describeError },
      // Without a message of its own, pino would use the error's.
      hooks: {
        logMethod(args, method) {
          const untitled = args.length === 1 && typeof args[0] === 'object';
          method.apply(this, untitled ? [args[0], 'Failure'] : args);
        },
      },
    },
    output ?? process.stderr,
  );
}
