import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAirspaceStore } from '../../store/airspaceStore';
import { Badge } from '../ui/Badge';

/** Shown when the server says that its zones are not the authority's real ones. */
export function SampleDataBadge(): ReactElement | null {
  const { t } = useTranslation();
  const isSampleData = useAirspaceStore((state) => state.data?.country.isSampleData);

  if (!isSampleData) return null;
  return (
    <View pointerEvents="none" className="self-start rounded-badge bg-background">
      <Badge icon="flask-outline" label={t('map.sampleData')} />
    </View>
  );
}
