import type { ReactElement } from 'react';

import type { ImportedShape } from '../../domain/area-import/importedShape';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ShapeDrawing } from './ShapeDrawing';
import { useImportTexts } from './useImportTexts';

interface ShapeListProps {
  shapes: ImportedShape[];
  onSelect: (shape: ImportedShape) => void;
}

export function ShapeList({ shapes, onSelect }: ShapeListProps): ReactElement {
  const { formatShapeName, formatSummary } = useImportTexts();

  return (
    <ListGroup>
      {shapes.map((shape) => (
        <ListRow
          key={shape.shapeNumber}
          title={formatShapeName(shape)}
          subtitle={formatSummary(shape.outline, shape.holes)}
          trailing={<ShapeDrawing shape={shape} sizePx={48} />}
          hasChevron
          onPress={() => onSelect(shape)}
        />
      ))}
    </ListGroup>
  );
}
