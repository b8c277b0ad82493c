import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { applyOpacity, COLORS } from '../../constants/theme';
import type { ZoneLayer } from '../../domain/map/zoneLayer';
import { useBackButton } from '../../hooks/useBackButton';
import {
  setMapStyle,
  toggleLayer,
  togglePlanLayer,
  useMapSettingsStore,
} from '../../store/mapSettingsStore';
import { useIsSignedIn } from '../../store/sessionStore';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { FLOATING_CLASSES } from '../ui/tones';

const LAYERS: ZoneLayer[] = ['prohibited', 'approvalRequired', 'notice'];

function LayerSwatch({ layer }: { layer: ZoneLayer | 'plan' }): ReactElement {
  return (
    <View
      className="h-4 w-4 rounded-[5px] border"
      style={{ backgroundColor: applyOpacity(layer, 0.25), borderColor: COLORS[layer] }}
    />
  );
}

export function LayersPanel({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mapStyle, visibleLayers, isPlanLayerVisible } = useMapSettingsStore();
  const isSignedIn = useIsSignedIn();
  useBackButton(onClose);

  return (
    <View className={clsx('max-h-full w-[250px] shrink rounded-card', FLOATING_CLASSES)}>
      <ScrollView bounces={false} contentContainerClassName="p-3.5">
        <Text role="heading" variant="label" color="textTertiary">
          {t('map.layers.title')}
        </Text>
        {LAYERS.map((layer) => (
          <SwitchRow
            key={layer}
            label={t(`map.layers.${layer}`)}
            leading={<LayerSwatch layer={layer} />}
            isOn={visibleLayers[layer]}
            onToggle={() => toggleLayer(layer)}
          />
        ))}
        {isSignedIn && (
          <SwitchRow
            label={t('map.layers.plans')}
            leading={<LayerSwatch layer="plan" />}
            isOn={isPlanLayerVisible}
            onToggle={togglePlanLayer}
          />
        )}
        <Text variant="caption" color="textSecondary" className="mb-3">
          {t('map.layers.hint')}
        </Text>
        <SegmentedControl
          accessibilityLabel={t('map.styles.title')}
          options={[
            { value: 'dark', label: t('map.styles.dark') },
            { value: 'satellite', label: t('map.styles.satellite') },
          ]}
          value={mapStyle}
          onChange={setMapStyle}
        />
      </ScrollView>
    </View>
  );
}
