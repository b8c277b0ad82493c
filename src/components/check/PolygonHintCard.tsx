import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_POLYGON_EXTENT_M, MAX_POLYGON_VERTEX_COUNT } from '../../constants/limits';
import type { PolygonError } from '../../domain/geometry/polygonValidation';
import { useFormatters } from '../../i18n/useFormatters';
import { FIRST_CARD_CLASSES } from '../ui/Sheet';
import { StatusCard } from '../ui/StatusCard';

/** Stands in for the verdict until the outline is a valid area. */
export function PolygonHintCard({ error }: { error: PolygonError }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  return (
    <StatusCard
      className={FIRST_CARD_CLASSES}
      tone="accent"
      icon={error === 'tooFewVertices' ? 'pencil' : 'alert'}
      title={t(`check.polygonErrors.${error}.title`)}
      message={t(`check.polygonErrors.${error}.message`, {
        maxVertexCount: MAX_POLYGON_VERTEX_COUNT,
        maxExtent: formatDistance(MAX_POLYGON_EXTENT_M),
      })}
    />
  );
}
