import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { NotificationKind } from '../../../src/types/api';
import type { PreviewApi, PushDelivery } from '../previewApi';
import { type Option, OptionButtons } from './OptionButtons';

const DELIVERY_OPTIONS: Option<PushDelivery>[] = [
  { label: 'Arrives', value: 'receive' },
  { label: 'Tapped', value: 'open' },
  { label: 'Cold start', value: 'coldStart' },
];

const KIND_OPTIONS: Option<NotificationKind>[] = [
  { label: 'Plan', value: 'planStatus' },
  { label: 'Clearance', value: 'clearance' },
  { label: 'Zone', value: 'zoneCritical' },
  { label: 'Message', value: 'message' },
  { label: 'Reminder', value: 'reminder' },
];

export function PushControl({ preview }: { preview: PreviewApi }) {
  const [delivery, setDelivery] = useState<PushDelivery>('receive');
  const sendMutation = useMutation({
    mutationFn: (kind: NotificationKind) => preview.sendScriptedPush(kind, delivery),
  });

  return (
    <fieldset>
      <legend>Scripted push</legend>
      <OptionButtons options={DELIVERY_OPTIONS} value={delivery} onChange={setDelivery} />
      <div className="option-buttons">
        {KIND_OPTIONS.map(({ label, value }) => (
          <button key={value} type="button" onClick={() => sendMutation.mutate(value)}>
            {label}
          </button>
        ))}
      </div>
      {sendMutation.isError && <p role="alert">Choose a test login that has a plan.</p>}
    </fieldset>
  );
}
