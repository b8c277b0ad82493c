import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssignedDronesSection } from '../../components/pilots/AssignedDronesSection';
import { CertificateSection } from '../../components/pilots/CertificateSection';
import { InviteAgainBar } from '../../components/pilots/InviteAgainBar';
import { PilotSummaryCard } from '../../components/pilots/PilotSummaryCard';
import { RemovePilotButton } from '../../components/pilots/RemovePilotButton';
import { ResendInvitationBar } from '../../components/pilots/ResendInvitationBar';
import { QueryContent } from '../../components/query/QueryContent';
import { IconButton } from '../../components/ui/IconButton';
import { StackScreen } from '../../components/ui/StackScreen';
import { useAccountQuery } from '../../hooks/accountQueries';
import { usePilotQuery } from '../../hooks/pilotQueries';
import type { RootScreenProps } from '../../types/navigation';

export function PilotScreen({ navigation, route }: RootScreenProps<'Pilot'>): ReactElement {
  const { t } = useTranslation();
  const { pilotId } = route.params;
  const pilotQuery = usePilotQuery(pilotId);
  const canManagePilots = useAccountQuery().data?.availableActions.includes('managePilots');
  const actions = pilotQuery.data?.availableActions ?? [];

  function renderFooter(): ReactElement | null {
    if (actions.includes('resendInvitation')) return <ResendInvitationBar pilotId={pilotId} />;
    if (!canManagePilots || pilotQuery.data?.status !== 'removed') return null;
    return (
      <InviteAgainBar
        pilot={pilotQuery.data}
        onInvited={({ id }) => navigation.setParams({ pilotId: id })}
      />
    );
  }

  return (
    <StackScreen
      title={t('pilots.detailTitle')}
      onRefresh={pilotQuery.refetch}
      headerAction={
        actions.includes('edit') && (
          <IconButton
            icon="create-outline"
            accessibilityLabel={t('pilots.form.edit')}
            onPress={() => navigation.navigate('PilotForm', { pilotId })}
          />
        )
      }
      footer={renderFooter()}
    >
      <QueryContent query={pilotQuery}>
        {(pilot) => (
          <>
            <PilotSummaryCard pilot={pilot} />
            {pilot.status !== 'removed' && <CertificateSection pilot={pilot} />}
            {actions.includes('assignDrones') && <AssignedDronesSection pilot={pilot} />}
            {actions.includes('remove') && <RemovePilotButton pilot={pilot} />}
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
