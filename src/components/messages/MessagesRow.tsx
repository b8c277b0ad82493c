import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { PlanDetail } from '../../types/api';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

/** A row for a ListGroup that opens the plan's thread. */
export function MessagesRow({ plan }: { plan: PlanDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <ListRow
      icon="chatbubbles"
      title={t('messages.title')}
      trailing={
        plan.unreadMessageCount > 0 && (
          <Badge tone="accent" label={t('messages.newCount', { count: plan.unreadMessageCount })} />
        )
      }
      onPress={() => navigation.navigate('Messages', { planId: plan.id })}
    >
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {plan.lastMessage?.body ?? t('messages.empty.title')}
      </Text>
    </ListRow>
  );
}
