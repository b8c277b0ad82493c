import type { Document, DocumentDetails, DocumentType } from '../../types/api';

export interface DocumentDetailsValues {
  type: DocumentType | null;
  pilotId: string | null;
  expiresAt: string | null;
}

export function buildDetailsValues(document: Partial<Document>): DocumentDetailsValues {
  const { type = null, pilotId = null, expiresAt = null } = document;
  return { type, pilotId, expiresAt };
}

/** Requires `values` that have passed the form's validation. */
export function buildDocumentDetails(values: DocumentDetailsValues): DocumentDetails {
  const { type, pilotId, expiresAt } = values;
  if (type === null) throw new Error('type=null is invalid');
  return { type, expiresAt, pilotId: type === 'pilotCompetency' ? pilotId : null };
}
