import type { DocumentType } from '../../types/api';
import type { IconName } from '../ui/Icon';

export const DOCUMENT_ICONS: Record<DocumentType, IconName> = {
  operatorRegistration: 'document-text',
  insurance: 'shield-checkmark',
  pilotCompetency: 'ribbon',
  authorisation: 'key',
  other: 'document',
};
