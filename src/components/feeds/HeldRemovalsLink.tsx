import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedsQuery } from '../../hooks/feedQueries';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** Renders nothing while no feed has held removals. */
export function HeldRemovalsLink(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: feeds = [] } = useFeedsQuery();
  const heldZones = feeds.flatMap((feed) => feed.heldRemovals?.zones ?? []);

  if (heldZones.length === 0) return null;
  return (
    <ListGroup>
      <ListRow
        icon="pause"
        iconTone="approvalRequired"
        title={t('feeds.held.title', { count: heldZones.length })}
        onPress={() => navigation.navigate('FeedList')}
      />
    </ListGroup>
  );
}
