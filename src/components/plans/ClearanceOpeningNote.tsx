import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface ClearanceOpeningNoteProps {
  opensAtMs: number;
  nowMs: number;
}

export function ClearanceOpeningNote({
  opensAtMs,
  nowMs,
}: ClearanceOpeningNoteProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();

  return (
    <View className="flex-row items-center justify-center gap-2">
      <Icon name="time" color="accent" sizePx={16} />
      <Text variant="caption" className="shrink">
        {t('clearance.blockers.tooEarly.message', { time: formatInstant(opensAtMs, nowMs) })}
      </Text>
    </View>
  );
}
