import { addYears, formatISO, parseISO } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { useAdapters } from '../../platform/AdaptersContext';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { PickerButton } from './PickerButton';

const RANGE_YEARS = 30;

interface DateFieldProps extends FieldProps {
  /** A calendar date as YYYY-MM-DD. */
  value: string | null;
  isClearable: boolean;
  onChange: (value: string | null) => void;
}

export function DateField({
  value,
  isClearable,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const { DateTimePicker } = useAdapters();
  const [pickerDate, setPickerDate] = useState<Date | null>(null);

  function selectDate(date: Date): void {
    setPickerDate(null);
    onChange(formatISO(date, { representation: 'date' }));
  }

  return (
    <Field {...fieldProps}>
      <View className="flex-row items-center gap-2">
        <PickerButton
          label={fieldProps.label}
          valueText={value === null ? undefined : formatCalendarDate(value)}
          placeholder={t('form.chooseDate')}
          icon="calendar-outline"
          isInvalid={Boolean(fieldProps.error)}
          onPress={() => setPickerDate(value === null ? new Date() : parseISO(value))}
        />
        {isClearable && value !== null && (
          <IconButton
            icon="backspace-outline"
            accessibilityLabel={t('form.clearDate')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {pickerDate && (
        <DateTimePicker
          mode="date"
          title={fieldProps.label}
          value={pickerDate}
          minimumDate={addYears(pickerDate, -RANGE_YEARS)}
          maximumDate={addYears(pickerDate, RANGE_YEARS)}
          onConfirm={selectDate}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </Field>
  );
}
