import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PilotForm } from '../../components/pilots/PilotForm';
import { QueryContent } from '../../components/query/QueryContent';
import { StackScreen } from '../../components/ui/StackScreen';
import { useAccountQuery } from '../../hooks/accountQueries';
import { usePilotQuery } from '../../hooks/pilotQueries';
import type { RootScreenProps } from '../../types/navigation';

export function PilotFormScreen({ route }: RootScreenProps<'PilotForm'>): ReactElement {
  const { t } = useTranslation();
  const { pilotId } = route.params;
  const pilotQuery = usePilotQuery(pilotId);
  const isCurrentUser = useAccountQuery().data?.pilot?.id === pilotId;

  if (pilotQuery.data) return <PilotForm pilot={pilotQuery.data} isCurrentUser={isCurrentUser} />;
  return (
    <StackScreen title={t('pilots.form.title')} leaveAction="close">
      <QueryContent query={pilotQuery}>{() => null}</QueryContent>
    </StackScreen>
  );
}
