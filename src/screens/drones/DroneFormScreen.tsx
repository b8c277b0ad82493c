import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DroneForm } from '../../components/drones/DroneForm';
import { QueryContent } from '../../components/query/QueryContent';
import { StackScreen } from '../../components/ui/StackScreen';
import { useDroneQuery } from '../../hooks/droneQueries';
import type { RootScreenProps } from '../../types/navigation';

function ExistingDroneForm({ droneId }: { droneId: string }): ReactElement {
  const { t } = useTranslation();
  const droneQuery = useDroneQuery(droneId);

  if (droneQuery.data) return <DroneForm drone={droneQuery.data} />;
  return (
    <StackScreen title={t('drones.edit')} leaveAction="close">
      <QueryContent query={droneQuery}>{() => null}</QueryContent>
    </StackScreen>
  );
}

export function DroneFormScreen({ route }: RootScreenProps<'DroneForm'>): ReactElement {
  const { droneId } = route.params;

  return droneId === undefined ? <DroneForm /> : <ExistingDroneForm droneId={droneId} />;
}
