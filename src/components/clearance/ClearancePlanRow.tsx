import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useFormatters } from '../../i18n/useFormatters';
import type { Plan } from '../../types/api';
import { getPlanTitle } from '../plans/planTitle';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function ClearancePlanRow({ plan, nowMs }: { plan: Plan; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const navigation = useRootNavigation();
  const timeRange = formatTimeRange(Date.parse(plan.start), Date.parse(plan.end), nowMs);

  return (
    <ListGroup>
      <ListRow
        icon="paper-plane"
        iconTone="plan"
        title={getPlanTitle(plan, t)}
        subtitle={timeRange}
        onPress={() => navigation.navigate('Plan', { planId: plan.id }, { pop: true })}
      >
        <Text variant="data" color="textTertiary">
          {plan.reference}
        </Text>
      </ListRow>
    </ListGroup>
  );
}
