import type { ReactElement } from 'react';

import type { Document } from '../../types/api';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { DOCUMENT_ICONS } from './documentIcons';
import { EXPIRY_TONES, ExpiryBadge } from './ExpiryBadge';
import { useDocumentTexts } from './useDocumentTexts';

interface DocumentStatusRowProps {
  document: Document;
  title: string;
  onPress?: () => void;
}

export function DocumentStatusRow({
  document,
  title,
  onPress,
}: DocumentStatusRowProps): ReactElement {
  const { formatExpiry } = useDocumentTexts();
  const { type, status, daysUntilExpiry, pilotName } = document;

  return (
    <ListRow
      icon={DOCUMENT_ICONS[type]}
      iconTone={status === 'valid' ? 'accent' : EXPIRY_TONES[status]}
      title={title}
      subtitle={pilotName ?? undefined}
      badge={<ExpiryBadge status={status} daysUntilExpiry={daysUntilExpiry} />}
      onPress={onPress}
    >
      <Text variant="caption" color="textSecondary">
        {formatExpiry(document)}
      </Text>
    </ListRow>
  );
}
