import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns';
import { useEffect, useEffectEvent, useState } from 'react';

import type { DateTimePickerProps } from '../adapters';

/** Android has no combined picker, so this opens a date dialog and then a time dialog. */
export function AndroidDateTimePicker({
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const [selectedDate, setSelectedDate] = useState<Date | null>(null);
  const mode = selectedDate === null ? 'date' : 'time';

  const handleCancel = useEffectEvent(() => onCancel());
  const handleSelection = useEffectEvent((date: Date) => {
    if (mode === 'date') setSelectedDate(date);
    // The time dialog ignores `minimumDate` and `maximumDate`.
    else onConfirm(clamp(date, { start: minimumDate, end: maximumDate }));
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: selectedDate ?? value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => handleSelection(date),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
