import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_POLYGON_VERTEX_COUNT } from '../../constants/limits';
import type { Enlargement } from '../../domain/area-import/flightOutline';
import type { ImportedShape } from '../../domain/area-import/importedShape';
import type { Position } from '../../types/geometry';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ShapeDrawing } from './ShapeDrawing';
import { useImportTexts } from './useImportTexts';

interface EnlargementPreviewProps {
  shape: ImportedShape;
  vertices: Position[];
  enlargement: Enlargement;
}

export function EnlargementPreview({
  shape,
  vertices,
  enlargement,
}: EnlargementPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatShapeName, formatSummary } = useImportTexts();

  return (
    <>
      <Text color="textSecondary">
        {t(`areaImport.enlargement.${enlargement}`, {
          name: formatShapeName(shape),
          maxVertexCount: MAX_POLYGON_VERTEX_COUNT,
        })}
      </Text>
      <Card>
        <View className="flex-row items-center gap-4 p-3.5">
          <ShapeDrawing shape={shape} enclosingOutline={vertices} sizePx={96} />
          <View className="flex-1 gap-3">
            <View>
              <Text variant="label" color="accent">
                {t('areaImport.enlargement.original')}
              </Text>
              <Text variant="caption" color="textSecondary">
                {formatSummary(shape.outline, shape.holes)}
              </Text>
            </View>
            <View>
              <Text variant="label">{t('areaImport.enlargement.result')}</Text>
              <Text variant="caption" color="textSecondary">
                {formatSummary(vertices)}
              </Text>
            </View>
          </View>
        </View>
      </Card>
    </>
  );
}
