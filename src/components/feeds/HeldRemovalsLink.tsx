import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHeldZoneCount } from '../../hooks/feedQueries';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function HeldRemovalsLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const heldZoneCount = useHeldZoneCount();

  return (
    <ListGroup>
      <ListRow
        icon="pause"
        iconTone="approvalRequired"
        title={t('feeds.held.title', { count: heldZoneCount })}
        onPress={() => navigation.navigate('FeedList')}
      />
    </ListGroup>
  );
}
