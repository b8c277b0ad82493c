import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuickCheck } from '../../domain/flight/quickCheck';
import { useTimeWindow } from '../../hooks/useTimeWindow';
import { setMaxHeight, updateAreaDraft, useFlightStore } from '../../store/flightStore';
import { changeAreaShape, pushZoneDetail, showSheetSubject } from '../../store/mapSheetStore';
import type { Area } from '../../types/api';
import { AreaTools } from '../check/AreaTools';
import { QuickCheckContent } from '../check/QuickCheckContent';
import { TimeWindowRow } from '../check/TimeWindowRow';
import { Button } from '../ui/Button';
import { MapSheetFrame } from './MapSheetFrame';

interface QuickCheckSheetProps {
  quickCheck: QuickCheck;
  onPlanFlight: (area: Area) => void;
}

export function QuickCheckSheet({ quickCheck, onPlanFlight }: QuickCheckSheetProps): ReactElement {
  const { t } = useTranslation();
  const maxHeightM = useFlightStore((state) => state.maxHeightM);
  const { startMs } = useTimeWindow();
  const { areaDraft, flight, result } = quickCheck;
  const verdict = result?.verdict ?? null;
  const isBlocked = verdict === null || verdict === 'prohibited';

  return (
    <MapSheetFrame
      tools={
        <AreaTools areaDraft={areaDraft} onEdit={updateAreaDraft} onShapeChange={changeAreaShape} />
      }
      footer={
        <Button
          icon="paper-plane"
          label={t('check.planFlight')}
          isDisabled={isBlocked}
          onPress={() => flight && onPlanFlight(flight.area)}
        />
      }
    >
      <QuickCheckContent
        quickCheck={quickCheck}
        limits={{ maxHeightM, startMs }}
        onEditArea={updateAreaDraft}
        onResizeEnd={showSheetSubject}
        onHeightChange={setMaxHeight}
        onZonePress={pushZoneDetail}
      >
        <TimeWindowRow />
      </QuickCheckContent>
    </MapSheetFrame>
  );
}
