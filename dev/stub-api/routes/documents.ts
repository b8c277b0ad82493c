import type { Document, DocumentContentType, DocumentDetails, Pilot } from '../../../src/types/api';
import { buildDocument } from '../../fakes/accountFactory';
import { getPage } from '../pagination';
import { getRecord, NotFoundError, upsertRecord } from '../records';
import type { Handlers } from '../routeTypes';

function resolveDetails(details: DocumentDetails, pilots: Pilot[]): Partial<Document> {
  const { type, pilotId, expiresAt } = details;
  return {
    type,
    pilotId: pilotId || null,
    pilotName: pilots.find(({ id }) => id === pilotId)?.name ?? null,
    ...(expiresAt ? { expiresAt } : { expiresAt: null, daysUntilExpiry: null }),
  };
}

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
      ...resolveDetails(body, records.pilots),
      fileName: body.fileName ?? body.file.name,
      contentType: body.file.type as DocumentContentType,
      sizeBytes: body.file.size,
      uploadedAt: new Date().toISOString(),
    });
    records.documents = upsertRecord(records.documents, document);
    records.fileByDocumentId = { ...records.fileByDocumentId, [id]: body.file };
    return document;
  },
  'PUT /documents/{id}/details': ({ records, params, body }) => {
    const document = {
      ...getRecord(records.documents, params.id),
      ...resolveDetails(body, records.pilots),
    };
    records.documents = upsertRecord(records.documents, document);
    return document;
  },
  'DELETE /documents/{id}': ({ records, params }) => {
    records.documents = records.documents.filter(({ id }) => id !== params.id);
  },
};
