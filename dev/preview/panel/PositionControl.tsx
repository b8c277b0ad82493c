import type { FormEvent } from 'react';

import type { Position } from '../../../src/types/geometry';
import { DEFAULT_POSITION } from '../../fakes/simulatedDevice';
import { type Option, OptionButtons } from './OptionButtons';

const POSITION_OPTIONS: Option<Position | null>[] = [
  { label: 'Bambësch', value: DEFAULT_POSITION },
  { label: 'Old town', value: [6.1328, 49.6109] },
  { label: 'Airport', value: [6.2115, 49.6266] },
  { label: 'Zürich', value: [8.5417, 47.3769] },
  { label: 'Paris', value: [2.3522, 48.8566] },
  { label: 'Unavailable', value: null },
];

interface PositionControlProps {
  position: Position | null;
  onChange: (position: Position | null) => void;
}

export function PositionControl({ position, onChange }: PositionControlProps) {
  function submitCoordinates(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    const fields = new FormData(event.currentTarget);
    onChange([Number(fields.get('longitude')), Number(fields.get('latitude'))]);
  }

  return (
    <fieldset>
      <legend>Position</legend>
      <OptionButtons options={POSITION_OPTIONS} value={position} onChange={onChange} />
      <form key={String(position)} onSubmit={submitCoordinates}>
        <label>
          Latitude
          <input
            name="latitude"
            type="number"
            step="any"
            min={-90}
            max={90}
            required
            defaultValue={position?.[1]}
          />
        </label>
        <label>
          Longitude
          <input
            name="longitude"
            type="number"
            step="any"
            min={-180}
            max={180}
            required
            defaultValue={position?.[0]}
          />
        </label>
        <button type="submit">Move</button>
      </form>
    </fieldset>
  );
}
