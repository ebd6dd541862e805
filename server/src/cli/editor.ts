import { readFile, stat } from 'node:fs/promises';
import { limits } from '@doorstep/contract';
import { issueEditorToken, loadImporter } from '../modules/editor';
import { iso } from '../platform/clock';
import { cannot, HostError } from '../platform/host-error';
import {
  type DataOptions,
  mentionNewData,
  withContext,
  withExistingData,
} from './options';

interface ImportOptions extends DataOptions {
  dryRun?: boolean;
  dateOrder?: 'dmy' | 'mdy';
  encoding: string;
  json?: boolean;
}

export async function editorToken(
  options: DataOptions & { revokeOthers?: boolean },
): Promise<void> {
  mentionNewData(options);
  console.log(
    await withContext(options, ctx => issueEditorToken(ctx, options)),
  );
  console.error('Keep it secret. It is shown only this once.');
}

async function readSource(path: string): Promise<Buffer> {
  try {
    if ((await stat(path)).size <= limits.importBytes)
      return await readFile(path);
  } catch (error) {
    throw cannot(`read ${path}`, error);
  }
  throw new HostError(
    `${path} is larger than ${limits.importBytes >> 20} MB. Split it.`,
  );
}

/** A cell must not act as a command to the terminal. */
function printable(text: string): string {
  return text.replace(/\p{Cc}/gu, ' ');
}

function withIsoTimes(key: string, value: unknown): unknown {
  return key === 'eventStart' ? iso(value as number | null) : value;
}

export async function importRecords(
  kind: 'feed' | 'services',
  name: string,
  options: ImportOptions,
): Promise<void> {
  const file = {
    name,
    bytes: await readSource(name),
    encoding: options.encoding,
  };
  const { importFile } = await loadImporter();
  const { problems, ignoredColumns, records, updated } = await withExistingData(
    options,
    ctx => importFile(ctx, kind, file, options),
  );
  if (ignoredColumns.length > 0) {
    console.error(
      printable(
        `warning: These columns are unknown, and were ignored: ${ignoredColumns.join(', ')}.`,
      ),
    );
  }
  if (problems.length > 0) {
    console.error(problems.map(printable).join('\n'));
    throw new HostError(
      'Nothing was imported. Mend the rows above, and import again.',
    );
  }
  const added = records.length - updated;
  if (options.json)
    console.log(JSON.stringify({ added, updated, records }, withIsoTimes, 2));
  else if (options.dryRun)
    console.log(
      `Would add ${added} and update ${updated}. Nothing was written.`,
    );
  else console.log(`Added ${added}, updated ${updated}.`);
}
