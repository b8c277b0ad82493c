import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PilotList } from '../../components/pilots/PilotList';
import { Button } from '../../components/ui/Button';
import { StackScreen } from '../../components/ui/StackScreen';
import { useAccountQuery } from '../../hooks/accountQueries';
import { usePilotsQuery } from '../../hooks/pilotQueries';
import type { RootScreenProps } from '../../types/navigation';

export function PilotListScreen({ navigation }: RootScreenProps<'PilotList'>): ReactElement {
  const { t } = useTranslation();
  const pilotsQuery = usePilotsQuery();
  const account = useAccountQuery().data;

  return (
    <StackScreen
      title={t('pilots.title')}
      isScrollable={false}
      footer={
        account?.availableActions.includes('managePilots') && (
          <Button
            icon="person-add"
            label={t('pilots.invite.title')}
            onPress={() => navigation.navigate('PilotInvite')}
          />
        )
      }
    >
      <PilotList query={pilotsQuery} ownPilotId={account?.pilot?.id} />
    </StackScreen>
  );
}
