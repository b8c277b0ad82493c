import type { ReactElement } from 'react';

import { useQuickCheck } from '../../hooks/useQuickCheck';
import { useVerdictHaptic } from '../../hooks/useVerdictHaptic';
import type { MapSheet } from '../../store/mapSheetStore';
import type { Area } from '../../types/api';
import { QuickCheckSheet } from './QuickCheckSheet';
import { ZoneDetailSheet } from './ZoneDetailSheet';
import { ZoneListSheet } from './ZoneListSheet';

interface MapSheetSwitchProps {
  sheet: MapSheet;
  onPlanFlight: (area: Area) => void;
}

export function MapSheetSwitch({ sheet, onPlanFlight }: MapSheetSwitchProps): ReactElement | null {
  // Kept above the sheets, so that coming back from a zone does not repeat the haptic.
  const quickCheck = useQuickCheck();
  useVerdictHaptic(quickCheck?.result?.verdict ?? null);

  switch (sheet.type) {
    case 'quickCheck':
      return quickCheck && <QuickCheckSheet quickCheck={quickCheck} onPlanFlight={onPlanFlight} />;
    case 'zoneList':
      return <ZoneListSheet position={sheet.position} toleranceM={sheet.toleranceM} />;
    case 'zoneDetail':
      return (
        <ZoneDetailSheet
          key={sheet.match.zone.id}
          match={sheet.match}
          onPlanFlight={onPlanFlight}
        />
      );
  }
}
