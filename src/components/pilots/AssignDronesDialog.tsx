import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAssignDronesMutation } from '../../hooks/pilotQueries';
import { showSuccessToast } from '../../services/toasts';
import type { Drone, Pilot } from '../../types/api';
import { SubmitBar } from '../form/SubmitBar';
import { Dialog } from '../ui/Dialog';
import { OptionList } from '../ui/OptionList';
import { OptionRow } from '../ui/OptionRow';
import { Text } from '../ui/Text';
import { useAssignmentText } from './useAssignmentText';

interface AssignDronesDialogProps {
  pilot: Pilot;
  drones: Drone[];
  onClose: () => void;
}

export function AssignDronesDialog({
  pilot,
  drones,
  onClose,
}: AssignDronesDialogProps): ReactElement {
  const { t } = useTranslation();
  const getAssignmentText = useAssignmentText(pilot.id);
  const assignMutation = useAssignDronesMutation(pilot.id);
  const [selectedIds, setSelectedIds] = useState(pilot.droneIds);

  function toggleDrone(droneId: string): void {
    setSelectedIds((ids) =>
      ids.includes(droneId) ? ids.filter((id) => id !== droneId) : [...ids, droneId],
    );
  }

  function saveAssignment(): void {
    assignMutation.mutate(selectedIds, {
      onSuccess: () => {
        showSuccessToast(t('pilots.drones.saved'));
        onClose();
      },
    });
  }

  return (
    <Dialog
      title={t('pilots.drones.assignTitle')}
      footer={
        <SubmitBar label={t('common.save')} mutation={assignMutation} onSubmit={saveAssignment} />
      }
      onClose={onClose}
    >
      <Text color="textSecondary">{t('pilots.drones.explanation')}</Text>
      <OptionList
        options={drones}
        getSearchText={({ name }) => name}
        renderOption={(drone) => (
          <OptionRow
            key={drone.id}
            role="checkbox"
            label={drone.name}
            description={getAssignmentText(drone.id, selectedIds.includes(drone.id))}
            isSelected={selectedIds.includes(drone.id)}
            onPress={() => toggleDrone(drone.id)}
          />
        )}
      />
    </Dialog>
  );
}
