import type { Module } from '../../platform/module';

export {
  attachFile,
  describeFile,
  detachFiles,
  shareFile,
} from './attachments';

export const filesModule: Module = {};
