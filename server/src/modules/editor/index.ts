import type { Module } from '../../platform/module';
import { routes } from './routes';
import { addSamples } from './samples';
import { authenticateEditor } from './tokens';

export { issueEditorToken } from './tokens';

/** Loaded on demand: a running server never reads a spreadsheet. */
export const loadImporter = (): Promise<
  typeof import('./import/import-file')
> => import('./import/import-file');

export const editorModule: Module = { routes, authenticateEditor, addSamples };
