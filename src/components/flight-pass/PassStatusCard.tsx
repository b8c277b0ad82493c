import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import type { Plan } from '../../types/api';
import { useFlightCells } from '../plans/useFlightCells';
import { Card } from '../ui/Card';
import { DataStrip } from '../ui/DataStrip';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { FILL_CLASSES } from '../ui/tones';
import { PASS_STATUS_STYLES } from './passStatusStyles';
import type { PassContent } from './usePassContent';

export function PassStatusCard({ plan, pass }: { plan: Plan; pass: PassContent }): ReactElement {
  const { formatWeekdayDate } = useFormatters();
  const flightCells = useFlightCells(plan);
  const { icon, tone } = PASS_STATUS_STYLES[pass.status];

  return (
    <Card>
      <View aria-live="polite" className={clsx('gap-1 p-3.5', FILL_CLASSES[tone])}>
        <View className="flex-row items-center gap-2">
          <Icon name={icon} color="background" sizePx={32} />
          <Text role="heading" variant="screenTitle" color="background" className="flex-1">
            {pass.statusTitle}
          </Text>
        </View>
        <Text variant="control" color="background">
          {pass.statusMessage}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-3.5 py-2">
        <Text selectable variant="codeDigit">
          {pass.reference}
        </Text>
        <Text variant="dataValue">{formatWeekdayDate(Date.parse(plan.start))}</Text>
      </View>
      <DataStrip cells={flightCells} />
      <View className="border-t border-border px-3.5 py-2">
        <Text variant="caption" color="textSecondary" className="text-center">
          {pass.confirmation}
        </Text>
      </View>
    </Card>
  );
}
