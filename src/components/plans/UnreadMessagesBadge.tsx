import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../ui/Badge';

export function UnreadMessagesBadge({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();

  if (count === 0) return null;
  return <Badge tone="accent" icon="chatbubble" label={t('messages.newCount', { count })} />;
}
