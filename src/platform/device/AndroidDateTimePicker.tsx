import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns';
import { useEffect, useEffectEvent, useState } from 'react';

import type { DateTimePickerProps } from '../adapters';

/** Android has no combined picker, so `datetime` opens a date dialog and then a time dialog. */
export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const [selectedDate, setSelectedDate] = useState<Date | null>(null);
  const dialogMode = selectedDate === null ? 'date' : 'time';

  const handleCancel = useEffectEvent(() => onCancel());
  const handleSelection = useEffectEvent((date: Date) => {
    if (mode === 'datetime' && dialogMode === 'date') setSelectedDate(date);
    // The time dialog ignores `minimumDate` and `maximumDate`.
    else onConfirm(clamp(date, { start: minimumDate, end: maximumDate }));
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: dialogMode,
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
    return () => void DateTimePickerAndroid.dismiss(dialogMode);
  }, [dialogMode]);

  return null;
}
