import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { checkAirspace } from '../../domain/airspace/check';
import { DEFAULT_TIME_SELECTION, resolveTimeWindow } from '../../domain/flight/timeWindow';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useFormatters } from '../../i18n/useFormatters';
import { useAirspaceStore } from '../../store/airspaceStore';
import { setMaxHeight, setTimeSelection } from '../../store/flightStore';
import { openAreaCheck } from '../../store/mapSheetStore';
import type { Site } from '../../types/api';
import { VERDICT_STYLES } from '../check/verdictStyles';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { StatusIcon } from '../ui/StatusIcon';
import { Text } from '../ui/Text';
import { DeleteSiteDialog } from './DeleteSiteDialog';
import { SiteNameDialog } from './SiteNameDialog';
import { SiteVerdict } from './SiteVerdict';

export function SiteCard({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatHeight } = useFormatters();
  const navigation = useRootNavigation();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const airspace = useAirspaceStore((state) => state.airspace);
  const nowMs = useCurrentMinuteMs();
  const { name, area, maxHeightM } = site;
  const result = useMemo(() => {
    const timeWindow = resolveTimeWindow(DEFAULT_TIME_SELECTION, nowMs);
    return checkAirspace(airspace, { area, maxHeightM, ...timeWindow });
  }, [airspace, area, maxHeightM, nowMs]);
  const height = formatHeight(maxHeightM);
  const summary =
    area.type === 'Circle'
      ? t('sites.circle', { radius: formatDistance(area.radiusM), height })
      : t('sites.polygon', { height });

  function checkOnMap(): void {
    setMaxHeight(maxHeightM);
    setTimeSelection(DEFAULT_TIME_SELECTION);
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
    openAreaCheck(area);
  }

  function openPlanForm(): void {
    navigation.navigate('PlanForm', { flight: { area, maxHeightM, ...DEFAULT_TIME_SELECTION } });
  }

  return (
    <Card className="gap-3 p-3.5">
      <Pressable
        role="button"
        aria-label={t('sites.checkOnMap', { name })}
        accessibilityHint={summary}
        onPress={checkOnMap}
        className="min-h-11 flex-row items-center gap-1 active:opacity-70"
      >
        <View className="mr-2 narrow:hidden">
          <StatusIcon {...VERDICT_STYLES[result.verdict ?? 'unavailable']} />
        </View>
        <View className="flex-1">
          <Text role="heading" variant="navigationTitle">
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
        </View>
        <Icon name="chevron-forward" color="textTertiary" sizePx={18} />
      </Pressable>
      <SiteVerdict result={result} />
      <View className="flex-row items-center gap-2">
        <Button
          variant="secondary"
          icon="paper-plane"
          label={t('sites.plan')}
          className="flex-1"
          onPress={openPlanForm}
        />
        <IconButton
          icon="create-outline"
          accessibilityLabel={t('sites.rename.action', { name })}
          onPress={() => setDialog('rename')}
        />
        <IconButton
          icon="trash-outline"
          accessibilityLabel={t('sites.delete.action', { name })}
          onPress={() => setDialog('delete')}
        />
      </View>
      {dialog === 'rename' && <SiteNameDialog site={site} onClose={() => setDialog(null)} />}
      {dialog === 'delete' && <DeleteSiteDialog site={site} onClose={() => setDialog(null)} />}
    </Card>
  );
}
