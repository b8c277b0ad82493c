import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstDownload } from '../../components/map/FirstDownload';
import { TemporaryZoneForm } from '../../components/temporary-zones/TemporaryZoneForm';
import { StackScreen } from '../../components/ui/StackScreen';
import { getBoundsCenter } from '../../domain/geometry/bounds';
import { useAirspaceStore } from '../../store/airspaceStore';
import { useCameraStore } from '../../store/cameraStore';

export function TemporaryZoneFormScreen(): ReactElement {
  const { t } = useTranslation();
  const viewport = useCameraStore((state) => state.viewport);
  const capital = useAirspaceStore((state) => state.data?.country.capital);
  const mapCenter = viewport ? getBoundsCenter(viewport.bounds) : capital?.position;

  if (mapCenter) return <TemporaryZoneForm initialCenter={mapCenter} />;
  return (
    <StackScreen title={t('temporaryZones.new')} leaveAction="close" isScrollable={false}>
      <FirstDownload />
    </StackScreen>
  );
}
