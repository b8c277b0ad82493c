import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Position } from '../../types/geometry';
import { Chip } from '../ui/Chip';
import { ImportDialog } from './ImportDialog';
import { useAreaImport } from './useAreaImport';

interface ImportAreaButtonProps {
  /** Receives a valid open ring that contains the whole shape from the file. */
  onImport: (vertices: Position[]) => void;
}

export function ImportAreaButton({ onImport }: ImportAreaButtonProps): ReactElement {
  const { t } = useTranslation();
  const areaImport = useAreaImport(onImport);

  return (
    <>
      <Chip
        icon={areaImport.isLoading ? 'hourglass-outline' : 'folder-open-outline'}
        label={t('areaImport.button')}
        accessibilityLabel={t('areaImport.buttonLabel')}
        onPress={() => void areaImport.pickFile()}
      />
      {areaImport.step && <ImportDialog step={areaImport.step} areaImport={areaImport} />}
    </>
  );
}
