import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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

/** Explains to a guest what a tab offers with an account. */
export function GuestTab({ name }: { name: GuestTabName }): ReactElement {
  const { t } = useTranslation();

  return (
    <TabScreen title={t(`tabs.${name}.title`)}>
      <EmptyState icon={ICONS[name].intro} {...t(`tabs.${name}.intro`, { returnObjects: true })} />
      <ListGroup>
        {FEATURE_KEYS.map((key) => (
          <ListRow
            key={key}
            icon={ICONS[name][key]}
            {...t(`tabs.${name}.features.${key}`, { returnObjects: true })}
          />
        ))}
      </ListGroup>
    </TabScreen>
  );
}
