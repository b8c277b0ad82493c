import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToAreaDraft } from '../../domain/flight/areaDraft';
import { useFormatters } from '../../i18n/useFormatters';
import type { Area } from '../../types/api';
import { Text } from '../ui/Text';

/** The radius of a circle, or the vertex count of a polygon. */
export function AreaSize({ area }: { area: Area }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  return (
    <Text variant="data" color="textSecondary">
      {area.type === 'Circle'
        ? t('planForm.area.radius', { radius: formatDistance(area.radiusM) })
        : t('planForm.area.corners', {
            vertexCount: convertToAreaDraft(area).vertices.length,
          })}
    </Text>
  );
}
