import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BookingWarning } from '../../types/api';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TintedCard } from '../ui/TintedCard';

const WARNING_ICONS: Record<BookingWarning, IconName> = {
  droneBooked: 'hardware-chip',
  pilotBooked: 'person',
  otherOperatorOverlap: 'eye',
};

export function BookingWarnings({ warnings }: { warnings: BookingWarning[] }): ReactElement | null {
  const { t } = useTranslation();

  if (warnings.length === 0) return null;
  return (
    <TintedCard tone="approvalRequired" aria-live="polite" className="gap-2 p-3.5">
      <Text role="heading" variant="label" color="approvalRequired">
        {t('planForm.labels.warnings')}
      </Text>
      {warnings.map((warning) => (
        <View key={warning} className="flex-row gap-2.5">
          <Icon name={WARNING_ICONS[warning]} color="approvalRequired" sizePx={16} />
          <Text variant="caption" className="flex-1">
            {t(`planForm.warnings.${warning}`)}
          </Text>
        </View>
      ))}
    </TintedCard>
  );
}
