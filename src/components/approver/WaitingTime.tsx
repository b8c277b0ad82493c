import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useFormatters } from '../../i18n/useFormatters';
import { Text } from '../ui/Text';

export function WaitingTime({ submittedAt }: { submittedAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const duration = formatElapsedTime(Date.parse(submittedAt), useCurrentMinuteMs());

  return (
    <Text
      variant="data"
      color="textSecondary"
      aria-label={t('approver.queue.waiting', { duration })}
    >
      {duration}
    </Text>
  );
}
