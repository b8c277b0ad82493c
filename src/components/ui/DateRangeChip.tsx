import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import type { DateRange } from '../../types/dates';
import { Chip } from './Chip';

interface DateRangeChipProps {
  range: DateRange;
  onClear: () => void;
}

/** Shows a list's active date filter. A press removes the filter. */
export function DateRangeChip({
  range: { firstDate, lastDate },
  onClear,
}: DateRangeChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const dates = firstDate === lastDate ? [firstDate] : [firstDate, lastDate];
  const label = dates.map(formatCalendarDate).join(' – ');

  return (
    <View className="-my-1.5 flex-row">
      <Chip
        isHighlighted
        icon="close"
        label={label}
        accessibilityLabel={t('calendar.clear', { dates: label })}
        onPress={onClear}
      />
    </View>
  );
}
