import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QuickCheck } from '../../domain/flight/quickCheck';
import { useOutlook } from '../../hooks/useQuickCheck';
import { useTimeWindow } from '../../hooks/useTimeWindow';
import { setMaxHeight, updateAreaDraft, useFlightStore } from '../../store/flightStore';
import { changeAreaShape, pushZoneDetail, showSheetSubject } from '../../store/mapSheetStore';
import type { Area } from '../../types/api';
import { Alternatives } from '../check/Alternatives';
import { AreaTools } from '../check/AreaTools';
import { QuickCheckContent } from '../check/QuickCheckContent';
import { SunTimes } from '../check/SunTimes';
import { TimeWindowRow } from '../check/TimeWindowRow';
import { VerdictStrip } from '../check/VerdictStrip';
import { SaveSiteButton } from '../sites/SaveSiteButton';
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
  const outlook = useOutlook(quickCheck);
  const verdict = result?.verdict ?? null;
  const isBlocked = verdict === null || verdict === 'prohibited';

  return (
    <MapSheetFrame
      tools={
        <AreaTools areaDraft={areaDraft} onEdit={updateAreaDraft} onShapeChange={changeAreaShape} />
      }
      footer={
        <View className="flex-row gap-2.5">
          <SaveSiteButton area={flight?.area ?? null} maxHeightM={maxHeightM} />
          <View className="flex-1">
            <Button
              icon="paper-plane"
              label={t('check.planFlight')}
              isDisabled={isBlocked}
              onPress={() => flight && onPlanFlight(flight.area)}
            />
          </View>
        </View>
      }
    >
      <QuickCheckContent
        quickCheck={quickCheck}
        limits={{ maxHeightM, startMs }}
        alternatives={
          outlook && <Alternatives outlook={outlook} isAllowed={verdict === 'allowed'} />
        }
        onEditArea={updateAreaDraft}
        onResizeEnd={showSheetSubject}
        onHeightChange={setMaxHeight}
        onZonePress={pushZoneDetail}
      >
        <TimeWindowRow />
        {flight && verdict && outlook && (
          <VerdictStrip
            area={flight.area}
            hourlyVerdicts={outlook.hourlyVerdicts}
            flightVerdict={verdict}
          />
        )}
        {flight && <SunTimes flight={flight} />}
      </QuickCheckContent>
    </MapSheetFrame>
  );
}
