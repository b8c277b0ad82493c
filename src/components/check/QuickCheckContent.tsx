import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Flight, ZoneMatch } from '../../domain/airspace/check';
import type { AreaDraftUpdater } from '../../domain/flight/areaDraft';
import type { QuickCheck } from '../../domain/flight/quickCheck';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Area } from '../../types/api';
import { GeneralRules } from '../rules/GeneralRules';
import { Section } from '../ui/Section';
import { ZoneMatchList } from '../zones/ZoneMatchList';
import { AreaSizeControl } from './AreaSizeControl';
import { HeightSlider } from './HeightSlider';
import { PolygonHintCard } from './PolygonHintCard';
import { VerdictCard } from './VerdictCard';

interface QuickCheckContentProps extends PropsWithChildren {
  quickCheck: QuickCheck;
  limits: Pick<Flight, 'maxHeightM' | 'startMs'>;
  /** A row under the verdict. */
  alternatives?: ReactNode;
  onEditArea: AreaDraftUpdater;
  onResizeEnd: (area?: Area | null) => void;
  onHeightChange: (heightM: number) => void;
  onZonePress: (match: ZoneMatch) => void;
}

/** `children` are further controls, below the sliders. */
export function QuickCheckContent({
  quickCheck,
  limits,
  alternatives,
  onEditArea,
  onResizeEnd,
  onHeightChange,
  onZonePress,
  children,
}: QuickCheckContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { areaDraft, flight, result, areaError } = quickCheck;
  const matches = result?.matches ?? [];

  return (
    <>
      {areaError === null ? (
        <VerdictCard flight={flight} result={result} />
      ) : (
        <PolygonHintCard error={areaError} />
      )}
      {/* A fixed height: chips that come and go must not move the sliders during a drag. */}
      {alternatives ? (
        <View className="-mx-5 -my-1.5 h-11 justify-center">{alternatives}</View>
      ) : null}
      <View className="mt-1">
        <View className="flex-row flex-wrap items-end gap-x-5 gap-y-2">
          <View className={areaDraft.shape === 'polygon' ? 'w-full' : 'flex-1'}>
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
      <GeneralRules
        action={{ label: t('rules.showAll'), onPress: () => navigation.navigate('Rules', {}) }}
      />
    </>
  );
}
