import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import type { Document } from '../../types/api';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

interface DocumentTexts {
  /** "Expires 27 Jan 2027" */
  formatExpiry: (document: Document) => string;
  /** "240 KB", "10.1 MB": rounded up, so that a file over the limit never reads as the limit. */
  formatFileSize: (sizeBytes: number) => string;
}

export function useDocumentTexts(): DocumentTexts {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();

  return {
    formatExpiry({ expiresAt, status }) {
      if (expiresAt === null) return t('documents.expiry.none');
      const date = formatCalendarDate(expiresAt);
      return t(`documents.expiry.${status === 'expired' ? 'past' : 'future'}`, { date });
    },
    formatFileSize(sizeBytes) {
      if (sizeBytes < BYTES_PER_MEGABYTE) {
        return t('documents.size.kilobytes', { value: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE) });
      }
      const value = Math.ceil((10 * sizeBytes) / BYTES_PER_MEGABYTE) / 10;
      return t('documents.size.megabytes', { value });
    },
  };
}
