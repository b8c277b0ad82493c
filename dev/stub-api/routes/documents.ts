import type { DocumentContentType } from '../../../src/types/api';
import { buildDocument } from '../../fakes/accountFactory';
import { getPage } from '../pagination';
import { getRecord, NotFoundError, upsertRecord } from '../records';
import type { Handlers } from '../routeTypes';

export const documentHandlers: Handlers<'/documents'> = {
  'GET /documents': ({ records, query }) => getPage(records.documents, query),
  'GET /documents/{id}': ({ records, params }) => {
    const reviewedDocuments = records.operators.flatMap(({ documents }) => documents);
    return getRecord([...records.documents, ...reviewedDocuments], params.id);
  },
  'GET /documents/{id}/file': ({ records, params }) => {
    const file = records.fileByDocumentId[params.id];
    if (!file) throw new NotFoundError(`fileByDocumentId has no entry for id=${params.id}`);
    return file;
  },
  'PUT /documents/{id}': ({ records, params: { id }, body }) => {
    const document = buildDocument({
      id,
      type: body.type,
      pilotId: body.pilotId || null,
      fileName: body.fileName ?? body.file.name,
      contentType: body.file.type as DocumentContentType,
      sizeBytes: body.file.size,
      uploadedAt: new Date().toISOString(),
      ...(body.expiresAt
        ? { expiresAt: body.expiresAt }
        : { expiresAt: null, daysUntilExpiry: null }),
    });
    records.documents = upsertRecord(records.documents, document);
    records.fileByDocumentId = { ...records.fileByDocumentId, [id]: body.file };
    return document;
  },
  'DELETE /documents/{id}': ({ records, params }) => {
    records.documents = records.documents.filter(({ id }) => id !== params.id);
  },
};
