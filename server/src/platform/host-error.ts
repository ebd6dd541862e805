/** A problem that the host can mend. It is printed as one line, with no stack. */
export class HostError extends Error {}

export function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

export function codeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

const FILE_FAULTS: Record<string, string> = {
  ENOENT: 'there is no such file or folder',
  EISDIR: 'it is a folder',
  EEXIST: 'it is a file',
  ENOTDIR: 'part of its path is a file',
  EACCES: 'permission denied',
  EROFS: 'the disk is read-only',
  ENOSPC: 'the disk is full',
};

/** Why a file or folder could not be used, in a host's words. */
export function cannot(task: string, error: unknown): HostError {
  const reason = FILE_FAULTS[codeOf(error)] ?? reasonOf(error);
  return new HostError(`Cannot ${task}: ${reason}.`);
}
