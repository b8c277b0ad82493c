import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFeedsQuery } from '../../hooks/feedQueries';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { FeedHealth } from '../../types/api';
import { ListRow } from '../ui/ListRow';
import { FeedStatusBadge } from './FeedStatusBadge';

/** Most severe first. */
const UNHEALTHY_STATUSES: FeedHealth[] = ['stale', 'failing', 'needsAttention', 'pending'];

export function FeedListLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: feeds = [] } = useFeedsQuery();
  const worstStatus = UNHEALTHY_STATUSES.find((status) =>
    feeds.some((feed) => feed.status === status),
  );

  return (
    <ListRow
      icon="cloud-download"
      title={t('feeds.title')}
      subtitle={t('feeds.linkSubtitle')}
      onPress={() => navigation.navigate('FeedList')}
    >
      {worstStatus && (
        <View className="mt-1.5 flex-row">
          <FeedStatusBadge status={worstStatus} />
        </View>
      )}
    </ListRow>
  );
}
