import { clamp, format, isValid, parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../src/components/ui/Button';
import { Dialog } from '../../../src/components/ui/Dialog';
import type { DateTimePickerProps } from '../../../src/platform/adapters';

function formatInputValue(date: Date): string {
  return format(date, "yyyy-MM-dd'T'HH:mm");
}

export function PreviewDateTimePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const [inputValue, setInputValue] = useState(() => formatInputValue(value));

  // A phone's picker can be neither empty nor out of range, but a typed value can.
  function confirmValue(): void {
    const date = parseISO(inputValue);
    onConfirm(clamp(isValid(date) ? date : value, { start: minimumDate, end: maximumDate }));
  }

  return (
    <Dialog title={title} onClose={onCancel}>
      <input
        className="date-time-input"
        type="datetime-local"
        aria-label={title}
        value={inputValue}
        min={formatInputValue(minimumDate)}
        max={formatInputValue(maximumDate)}
        onChange={(event) => setInputValue(event.target.value)}
      />
      <Button label={t('common.done')} onPress={confirmValue} />
    </Dialog>
  );
}
