import type { Module } from '../../platform/module';
import { authenticateEditor } from './tokens';

export { issueEditorToken } from './tokens';

export const editorModule: Module = { authenticateEditor };
