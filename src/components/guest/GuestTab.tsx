import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useIsSignedIn } from '../../store/sessionStore';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { TabScreen } from '../ui/TabScreen';

type GuestTabName = 'plans' | 'logbook' | 'profile';

const FEATURE_KEYS = ['first', 'second', 'third'] as const;

const ICONS: Record<GuestTabName, Record<'intro' | (typeof FEATURE_KEYS)[number], IconName>> = {
  plans: { intro: 'paper-plane-outline', first: 'flash', second: 'chatbubbles', third: 'radio' },
  logbook: { intro: 'book-outline', first: 'create', second: 'cloud-offline', third: 'share' },
  profile: {
    intro: 'person-outline',
    first: 'document-text',
    second: 'hardware-chip',
    third: 'people',
  },
};

interface GuestTabProps extends PropsWithChildren {
  name: GuestTabName;
  headerActions?: ReactNode;
}

/** Explains to a guest what a tab offers with an account. */
export function GuestTab({ name, headerActions, children }: GuestTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isSignedIn = useIsSignedIn();

  return (
    <TabScreen title={t(`tabs.${name}.title`)} headerActions={headerActions}>
      <EmptyState icon={ICONS[name].intro} {...t(`tabs.${name}.intro`, { returnObjects: true })}>
        {!isSignedIn && (
          <Button label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
        )}
      </EmptyState>
      <ListGroup>
        {FEATURE_KEYS.map((key) => (
          <ListRow
            key={key}
            icon={ICONS[name][key]}
            {...t(`tabs.${name}.features.${key}`, { returnObjects: true })}
          />
        ))}
      </ListGroup>
      {children}
    </TabScreen>
  );
}
