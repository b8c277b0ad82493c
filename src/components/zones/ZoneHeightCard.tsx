import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ZoneMatch } from '../../domain/airspace/check';
import { getZoneLayer } from '../../domain/map/zoneLayer';
import {
  getEnclosingBand,
  hasConvertedLimit,
  hasEstimatedLimit,
} from '../../domain/zones/heightBand';
import { useFlightStore } from '../../store/flightStore';
import { Card } from '../ui/Card';
import { LabelledValue } from '../ui/LabelledValue';
import { Text } from '../ui/Text';
import { HeightDiagram } from './HeightDiagram';
import { PublishedText } from './PublishedText';
import { useZoneTexts } from './useZoneTexts';

export function ZoneHeightCard({ match: { zone, volumes } }: { match: ZoneMatch }): ReactElement {
  const { t } = useTranslation();
  const { formatBand, formatPublishedBand } = useZoneTexts();
  const flightHeightM = useFlightStore((state) => state.maxHeightM);
  const band = getEnclosingBand(volumes);
  const zoneBands = [...new Set(zone.volumes.map(formatBand))];
  const publishedBands = [...new Set(volumes.filter(hasConvertedLimit).map(formatPublishedBand))];
  const notes = [
    zoneBands.length > 1 && t('zone.height.varies', { bands: zoneBands.join(', ') }),
    volumes.some(hasEstimatedLimit) && t('zone.height.estimated'),
  ].filter(Boolean);

  return (
    <Card className="gap-2.5 px-3.5 py-3">
      <LabelledValue label={t('zone.height.title')} value={formatBand(band)} />
      <HeightDiagram band={band} flightHeightM={flightHeightM} tone={getZoneLayer(zone)} />
      {publishedBands.length > 0 && (
        <PublishedText label={t('zone.height.published')} text={publishedBands.join('\n')} />
      )}
      {notes.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}
