import { useTranslation } from 'react-i18next';

import { MAX_POLYGON_EXTENT_M } from '../../constants/limits';
import type { AreaImportErrorCode } from '../../domain/area-import/AreaImportError';
import { getAreaM2, type ImportedShape } from '../../domain/area-import/importedShape';
import {
  MAX_AREA_FILE_SIZE_BYTES,
  MAX_SHAPE_COUNT,
  MAX_SHAPE_VERTEX_COUNT,
} from '../../domain/area-import/importLimits';
import { useFormatters } from '../../i18n/useFormatters';
import type { Position } from '../../types/geometry';
import { useDocumentTexts } from '../documents/useDocumentTexts';

const M2_PER_HECTARE = 10_000;
const M2_PER_KM2 = 1_000_000;

interface ImportTexts {
  formatShapeName: (shape: ImportedShape) => string;
  /** "12.5 ha · 6 corners" */
  formatSummary: (outline: Position[], holes?: Position[][]) => string;
  formatErrorMessage: (code: AreaImportErrorCode) => string;
}

export function useImportTexts(): ImportTexts {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { formatFileSize } = useDocumentTexts();

  function formatArea(areaM2: number): string {
    if (areaM2 < M2_PER_HECTARE) return t('areaImport.squareMetres', { value: Math.round(areaM2) });
    return areaM2 < M2_PER_KM2
      ? t('areaImport.hectares', { value: Number((areaM2 / M2_PER_HECTARE).toFixed(1)) })
      : t('areaImport.squareKilometres', { value: Number((areaM2 / M2_PER_KM2).toFixed(1)) });
  }

  return {
    formatShapeName({ name, partNumber, shapeNumber }) {
      if (name === null) return t('areaImport.unnamedShape', { number: shapeNumber });
      return partNumber === null ? name : t('areaImport.shapePart', { name, number: partNumber });
    },
    formatSummary: (outline, holes) =>
      t('areaImport.summary', {
        size: formatArea(getAreaM2(outline, holes)),
        count: outline.length,
      }),
    formatErrorMessage: (code) =>
      t(`areaImport.errors.${code}.message`, {
        maxExtent: formatDistance(MAX_POLYGON_EXTENT_M),
        maxFileSize: formatFileSize(MAX_AREA_FILE_SIZE_BYTES),
        maxShapeCount: MAX_SHAPE_COUNT,
        maxVertexCount: MAX_SHAPE_VERTEX_COUNT,
      }),
  };
}
