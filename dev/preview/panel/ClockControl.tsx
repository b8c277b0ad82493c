import { milliseconds, millisecondsToSeconds } from 'date-fns';
import { useEffect, useState } from 'react';

import { type Option, OptionButtons } from './OptionButtons';

const CLOCK_OFFSET_OPTIONS: Option<number>[] = [
  { label: 'Real time', value: 0 },
  { label: '+15 min', value: milliseconds({ minutes: 15 }) },
  { label: '+1 hour', value: milliseconds({ hours: 1 }) },
  { label: '+7 hours', value: milliseconds({ hours: 7 }) },
  { label: '+1 day', value: milliseconds({ days: 1 }) },
  { label: '+1 week', value: milliseconds({ weeks: 1 }) },
];

interface ClockControlProps {
  apiBaseUrl: string;
  offsetMs: number;
  onChange: (offsetMs: number) => void;
}

export function ClockControl({ apiBaseUrl, offsetMs, onChange }: ClockControlProps) {
  const [hasServerError, setHasServerError] = useState(false);

  // Also runs on mount, because the device keeps its offset across a restart of the server.
  useEffect(() => {
    fetch(`${apiBaseUrl}/dev/clock`, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ offsetS: millisecondsToSeconds(offsetMs) }),
    }).then(
      (response) => setHasServerError(!response.ok),
      () => setHasServerError(true),
    );
  }, [apiBaseUrl, offsetMs]);

  return (
    <fieldset>
      <legend>Phone and server clock</legend>
      <OptionButtons options={CLOCK_OFFSET_OPTIONS} value={offsetMs} onChange={onChange} />
      {hasServerError && <p role="alert">The server’s clock was not set. Is it running?</p>}
    </fieldset>
  );
}
