import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutSection } from '../../components/settings/AboutSection';
import { AccountSection } from '../../components/settings/AccountSection';
import { LanguageRow } from '../../components/settings/LanguageRow';
import { LocationPermissionRow } from '../../components/settings/LocationPermissionRow';
import { PushPermissionRow } from '../../components/settings/PushPermissionRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { Section } from '../../components/ui/Section';
import { StackScreen } from '../../components/ui/StackScreen';
import { useSessionStore } from '../../store/sessionStore';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSessionStore((state) => state.session);

  return (
    <StackScreen title={t('settings.title')}>
      <Section title={t('settings.device')}>
        <ListGroup>
          <LanguageRow />
          <LocationPermissionRow />
          {session && <PushPermissionRow />}
        </ListGroup>
      </Section>
      {session && <AccountSection email={session.email} />}
      <AboutSection />
    </StackScreen>
  );
}
