import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Flight, ZoneMatch } from '../../domain/airspace/check';
import type { AreaDraftUpdater } from '../../domain/flight/areaDraft';
import type { QuickCheck } from '../../domain/flight/quickCheck';
import { Section } from '../ui/Section';
import { ZoneMatchList } from '../zones/ZoneMatchList';
import { AreaSizeControl } from './AreaSizeControl';
import { GeneralRules } from './GeneralRules';
import { HeightSlider } from './HeightSlider';
import { PolygonHintCard } from './PolygonHintCard';
import { VerdictCard } from './VerdictCard';

interface QuickCheckContentProps extends PropsWithChildren {
  quickCheck: QuickCheck;
  limits: Pick<Flight, 'maxHeightM' | 'startMs'>;
  onEditArea: AreaDraftUpdater;
  onResizeEnd: () => void;
  onHeightChange: (heightM: number) => void;
  onZonePress: (match: ZoneMatch) => void;
}

/** `children` are further controls, below the sliders. */
export function QuickCheckContent({
  quickCheck,
  limits,
  onEditArea,
  onResizeEnd,
  onHeightChange,
  onZonePress,
  children,
}: QuickCheckContentProps): ReactElement {
  const { t } = useTranslation();
  const { areaDraft, flight, result, areaError } = quickCheck;
  const matches = result?.matches ?? [];

  return (
    <>
      {areaError === null ? (
        <VerdictCard flight={flight} result={result} />
      ) : (
        <PolygonHintCard error={areaError} />
      )}
      <View className="mt-1">
        <View className="flex-row gap-5">
          <View className="flex-1">
            <AreaSizeControl areaDraft={areaDraft} onEdit={onEditArea} onResizeEnd={onResizeEnd} />
          </View>
          <View className="flex-1">
            <HeightSlider heightM={limits.maxHeightM} onChange={onHeightChange} />
          </View>
        </View>
        {children}
      </View>
      {matches.length > 0 && (
        <Section title={t('check.zonesApply', { count: matches.length })}>
          <ZoneMatchList matches={matches} atMs={limits.startMs} onPress={onZonePress} />
        </Section>
      )}
      <GeneralRules />
    </>
  );
}
