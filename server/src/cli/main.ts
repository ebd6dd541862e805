import { CommanderError } from 'commander';
import { isOutage } from '../platform/database/outage';
import { HostError, reasonOf } from '../platform/host-error';
import { createProgram } from './program';

const FAILED = 1;
const MISUSED = 2;

function optionName(field: string): string {
  return `--${field.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)}`;
}

/** Prints what went wrong, and returns the exit code. */
async function report(error: unknown): Promise<number> {
  if (error instanceof CommanderError) return error.exitCode && MISUSED;
  const { Refusal } = await import('../platform/refusal');
  if (error instanceof Refusal) {
    const { message, fields } = error.toBody('en');
    if (!fields) console.error(`error: ${message}`);
    for (const [field, problem] of Object.entries(fields ?? {})) {
      console.error(`error: ${optionName(field)}: ${problem}`);
    }
    return fields ? MISUSED : FAILED;
  }
  // Anything else is a fault in Doorstep, for which the stack is wanted.
  if (!(error instanceof HostError) && !isOutage(error)) throw error;
  console.error(`error: ${reasonOf(error).replace(/\s*\n\s*/g, ' ')}`);
  return FAILED;
}

// Databases, uploads and backups are for their owner's eyes alone.
process.umask(0o077);

try {
  await createProgram().parseAsync();
} catch (error) {
  process.exitCode = await report(error);
}
