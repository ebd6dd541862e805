import { type Migration, primary, references, required } from '../columns';

export const createFiles: Migration = async ({ schema }) => {
  await schema
    .createTable('files')
    .addColumn('id', 'text', primary)
    .addColumn('ownerId', 'text')
    .addColumn('name', 'text', required)
    .addColumn('mimeType', 'text', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('thumbnailBytes', 'integer')
    .addColumn('uploadedBytes', 'integer', required)
    .addColumn('everAttached', 'integer', required)
    .addColumn('sweepAt', 'integer')
    .addColumn('createdAt', 'integer', required)
    .execute();
  await schema
    .createIndex('filesByOwner')
    .on('files')
    .columns(['ownerId', 'createdAt'])
    .execute();
  await schema
    .createIndex('filesBySweep')
    .on('files')
    .column('sweepAt')
    .execute();

  await schema
    .createTable('attachments')
    .addColumn('recordType', 'text', required)
    .addColumn('recordId', 'text', required)
    .addColumn('fileId', 'text', references('files'))
    .addPrimaryKeyConstraint('attachmentsKey', ['recordType', 'recordId'])
    .execute();
  await schema
    .createIndex('attachmentsByFile')
    .on('attachments')
    .column('fileId')
    .execute();
};
