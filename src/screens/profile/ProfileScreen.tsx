import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuestTab } from '../../components/guest/GuestTab';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { ProfileContent } from '../../components/profile/ProfileContent';
import { ProfileSkeleton } from '../../components/profile/ProfileSkeleton';
import { SettingsButton } from '../../components/profile/SettingsButton';
import { QueryContent } from '../../components/query/QueryContent';
import { RulesLink } from '../../components/rules/RulesLink';
import { SavedSitesRow } from '../../components/sites/SavedSitesRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { TabScreen } from '../../components/ui/TabScreen';
import { useAccountQuery } from '../../hooks/accountQueries';
import { DOCUMENTS_KEY } from '../../hooks/documentQueries';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useServices } from '../../hooks/useServices';
import { useSessionStore } from '../../store/sessionStore';

function SignedInProfile(): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useServices();
  const accountQuery = useAccountQuery();

  function refetchProfile(): Promise<unknown> {
    return Promise.all([
      accountQuery.refetch(),
      queryClient.invalidateQueries({ queryKey: DOCUMENTS_KEY }),
    ]);
  }

  useRefetchOnFocus(refetchProfile);

  return (
    <TabScreen
      title={t('tabs.profile.title')}
      headerActions={
        <>
          <NotificationBell />
          <SettingsButton />
        </>
      }
      onRefresh={refetchProfile}
    >
      <QueryContent query={accountQuery} skeleton={<ProfileSkeleton />}>
        {(account) => <ProfileContent account={account} />}
      </QueryContent>
      <ListGroup>
        <SavedSitesRow />
        <RulesLink />
      </ListGroup>
    </TabScreen>
  );
}

export function ProfileScreen(): ReactElement {
  const userId = useSessionStore((state) => state.session?.userId);

  if (userId === undefined) {
    return (
      <GuestTab name="profile" headerActions={<SettingsButton />}>
        <ListGroup>
          <RulesLink />
        </ListGroup>
      </GuestTab>
    );
  }
  return <SignedInProfile key={userId} />;
}
