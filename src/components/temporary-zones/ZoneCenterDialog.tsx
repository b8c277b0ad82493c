import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseCoordinates } from '../../domain/search/coordinates';
import { useFormatters } from '../../i18n/useFormatters';
import type { Position } from '../../types/geometry';
import { FormTextField } from '../form/FormTextField';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

interface ZoneCenterDialogProps {
  center: Position;
  onConfirm: (center: Position) => void;
  onClose: () => void;
}

export function ZoneCenterDialog({
  center,
  onConfirm,
  onClose,
}: ZoneCenterDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatPosition } = useFormatters();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { coordinates: '' } });

  const submitCoordinates = handleSubmit(({ coordinates }) => {
    const result = parseCoordinates(coordinates);
    if (result.status === 'valid') onConfirm(result.position);
    else setError('coordinates', { message: t('map.search.outOfRange') });
  });

  return (
    <Dialog
      title={t('temporaryZones.center.title')}
      footer={
        <Button
          icon="locate"
          label={t('temporaryZones.center.confirmLabel')}
          onPress={() => void submitCoordinates()}
        />
      }
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="coordinates"
        label={t('temporaryZones.center.label')}
        hint={t('temporaryZones.center.hint')}
        placeholder={formatPosition(center)}
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        isData
        onSubmitEditing={() => void submitCoordinates()}
      />
    </Dialog>
  );
}
