import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Flight } from '../../domain/airspace/check';
import { convertToAreaDraft, validateAreaDraft } from '../../domain/flight/areaDraft';
import type { Area } from '../../types/api';
import { AreaSizeControl } from '../check/AreaSizeControl';
import { PolygonHintCard } from '../check/PolygonHintCard';
import { AreaEditor } from '../plan-form/AreaEditor';
import { Text } from '../ui/Text';

interface ZoneAreaEditorProps {
  initialArea: Area;
  limits: Omit<Flight, 'area'>;
  onConfirm: (area: Area) => void;
  onClose: () => void;
}

export function ZoneAreaEditor({ initialArea, ...editorProps }: ZoneAreaEditorProps): ReactElement {
  const { t } = useTranslation();
  const [areaDraft, setAreaDraft] = useState(() => convertToAreaDraft(initialArea));
  const { error } = validateAreaDraft(areaDraft);

  return (
    <AreaEditor {...editorProps} isCompact areaDraft={areaDraft} onEdit={setAreaDraft}>
      {({ showArea }) => (
        <>
          {error ? (
            <PolygonHintCard error={error} />
          ) : (
            <Text variant="caption" color="textSecondary">
              {t('temporaryZones.areaHint')}
            </Text>
          )}
          <View>
            <AreaSizeControl areaDraft={areaDraft} onEdit={setAreaDraft} onResizeEnd={showArea} />
          </View>
        </>
      )}
    </AreaEditor>
  );
}
