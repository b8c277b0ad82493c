import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DateRange } from '../../types/dates';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { RangeCalendar } from './RangeCalendar';
import { Text } from './Text';

/** A second date extends a single day to a range; a third starts a new selection. */
function selectDate(range: DateRange | null, date: string): DateRange {
  if (range === null || range.firstDate !== range.lastDate) {
    return { firstDate: date, lastDate: date };
  }
  return date < range.firstDate ? { ...range, firstDate: date } : { ...range, lastDate: date };
}

interface DateRangeDialogProps {
  /** Null selects every date. */
  value: DateRange | null;
  onChange: (range: DateRange | null) => void;
  onClose: () => void;
}

export function DateRangeDialog({ value, onChange, onClose }: DateRangeDialogProps): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState(value);

  function applyRange(appliedRange: DateRange | null): void {
    onChange(appliedRange);
    onClose();
  }

  return (
    <Dialog
      title={t('calendar.title')}
      footer={
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant="secondary"
            label={t('calendar.allDates')}
            onPress={() => applyRange(null)}
            className="grow"
          />
          <Button
            label={t('calendar.apply')}
            isDisabled={range === null}
            onPress={() => applyRange(range)}
            className="grow"
          />
        </View>
      }
      onClose={onClose}
    >
      <Text color="textSecondary">{t('calendar.hint')}</Text>
      {/* The height of six weeks keeps the month buttons in the same position for every month. */}
      <View className="-mx-1 min-h-[340px] narrow:-mx-5">
        <RangeCalendar
          initialDate={value?.firstDate}
          range={range}
          onDatePress={(date) => setRange((current) => selectDate(current, date))}
        />
      </View>
    </Dialog>
  );
}
