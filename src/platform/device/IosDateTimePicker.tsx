import DateTimePicker from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import type { DateTimePickerProps } from '../adapters';

export function IosDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [selectedValue, setSelectedValue] = useState(value);
  // The spinner displays an out-of-range value as the nearest limit without reporting a change.
  const displayedValue = clamp(selectedValue, { start: minimumDate, end: maximumDate });

  return (
    <Dialog title={title} onClose={onCancel}>
      <View className="items-center">
        <DateTimePicker
          mode={mode}
          display="spinner"
          themeVariant="dark"
          accessibilityLabel={title}
          value={displayedValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onValueChange={(_event, date) => setSelectedValue(date)}
        />
      </View>
      <Button label={t('common.done')} onPress={() => onConfirm(displayedValue)} />
    </Dialog>
  );
}
