import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { FeedListLink } from '../feeds/FeedListLink';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function ReviewSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <Section title={t('profile.review.title')}>
      <ListGroup>
        <ListRow
          icon="file-tray-full"
          {...t('profile.review.queue', { returnObjects: true })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Queue' })}
        />
        <ListRow
          icon="business"
          {...t('profile.review.operators', { returnObjects: true })}
          onPress={() => navigation.navigate('OperatorList')}
        />
        <FeedListLink />
      </ListGroup>
    </Section>
  );
}
