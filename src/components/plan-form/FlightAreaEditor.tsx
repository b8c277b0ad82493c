import { type ReactElement, useState } from 'react';

import { getZoneBounds } from '../../domain/airspace/airspace';
import type { Flight } from '../../domain/airspace/check';
import { convertToAreaDraft } from '../../domain/flight/areaDraft';
import { checkAreaDraft } from '../../domain/flight/quickCheck';
import { useVerdictHaptic } from '../../hooks/useVerdictHaptic';
import { useAirspaceStore } from '../../store/airspaceStore';
import { QuickCheckContent } from '../check/QuickCheckContent';
import { AreaEditor } from './AreaEditor';

interface FlightAreaEditorProps {
  initialFlight: Flight;
  onConfirm: (flight: Flight) => void;
  onClose: () => void;
}

/** Edits the area and height of a flight, and shows its verdict. */
export function FlightAreaEditor({
  initialFlight,
  onConfirm,
  onClose,
}: FlightAreaEditorProps): ReactElement {
  const airspace = useAirspaceStore((state) => state.airspace);
  const [areaDraft, setAreaDraft] = useState(() => convertToAreaDraft(initialFlight.area));
  const [maxHeightM, setMaxHeightM] = useState(initialFlight.maxHeightM);
  const limits = { ...initialFlight, maxHeightM };
  const quickCheck = checkAreaDraft(airspace, areaDraft, limits);
  useVerdictHaptic(quickCheck.result?.verdict ?? null);

  return (
    <AreaEditor
      areaDraft={areaDraft}
      limits={limits}
      onEdit={setAreaDraft}
      onConfirm={(area) => onConfirm({ ...limits, area })}
      onClose={onClose}
    >
      {({ showArea, showBounds }) => (
        <QuickCheckContent
          quickCheck={quickCheck}
          limits={limits}
          onEditArea={setAreaDraft}
          onResizeEnd={showArea}
          onHeightChange={setMaxHeightM}
          onZonePress={({ zone }) => showBounds(getZoneBounds(zone))}
        />
      )}
    </AreaEditor>
  );
}
