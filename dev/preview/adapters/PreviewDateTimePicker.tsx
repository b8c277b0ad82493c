import { clamp, format, isValid, parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../src/components/ui/Button';
import { Dialog } from '../../../src/components/ui/Dialog';
import type { DateTimePickerProps } from '../../../src/platform/adapters';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function PreviewDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const { type, pattern } = INPUTS[mode];
  const [inputValue, setInputValue] = useState(() => format(value, pattern));

  // A phone's picker can be neither empty nor out of range, but a typed value can.
  function confirmValue(): void {
    const date = parseISO(inputValue);
    onConfirm(clamp(isValid(date) ? date : value, { start: minimumDate, end: maximumDate }));
  }

  return (
    <Dialog title={title} onClose={onCancel}>
      <input
        className="date-time-input"
        type={type}
        aria-label={title}
        value={inputValue}
        min={format(minimumDate, pattern)}
        max={format(maximumDate, pattern)}
        onChange={(event) => setInputValue(event.target.value)}
      />
      <Button label={t('common.done')} onPress={confirmValue} />
    </Dialog>
  );
}
