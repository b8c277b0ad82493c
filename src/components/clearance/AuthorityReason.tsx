import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../ui/Text';

export function AuthorityReason({ reason }: { reason: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="gap-1 rounded-input border border-prohibited/50 bg-backgroundDeep/40 px-3.5 py-2.5">
      <Text variant="label" color="prohibitedLight">
        {t('clearance.reason')}
      </Text>
      <Text selectable>{reason}</Text>
    </View>
  );
}
