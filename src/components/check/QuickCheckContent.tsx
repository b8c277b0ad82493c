import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QuickCheck } from '../../hooks/useQuickCheck';
import { setMaxHeight, useFlightStore } from '../../store/flightStore';
import { Section } from '../ui/Section';
import { ZoneMatchList } from '../zones/ZoneMatchList';
import { AreaSizeControl } from './AreaSizeControl';
import { GeneralRules } from './GeneralRules';
import { HeightSlider } from './HeightSlider';
import { PolygonHintCard } from './PolygonHintCard';
import { TimeWindowRow } from './TimeWindowRow';
import { VerdictCard } from './VerdictCard';

export function QuickCheckContent({ quickCheck }: { quickCheck: QuickCheck }): ReactElement {
  const { t } = useTranslation();
  const maxHeightM = useFlightStore((state) => state.maxHeightM);
  const { areaDraft, result, areaError } = quickCheck;
  const matches = result?.matches ?? [];

  return (
    <>
      {areaError === null ? <VerdictCard result={result} /> : <PolygonHintCard error={areaError} />}
      <View className="mt-1">
        <View className="flex-row gap-5">
          <View className="flex-1">
            <AreaSizeControl areaDraft={areaDraft} />
          </View>
          <View className="flex-1">
            <HeightSlider heightM={maxHeightM} onChange={setMaxHeight} />
          </View>
        </View>
        <TimeWindowRow />
      </View>
      {matches.length > 0 && (
        <Section title={t('check.zonesApply', { count: matches.length })}>
          <ZoneMatchList matches={matches} />
        </Section>
      )}
      <GeneralRules />
    </>
  );
}
