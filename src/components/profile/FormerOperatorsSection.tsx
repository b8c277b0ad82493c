import { formatISO } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import type { FormerOperator } from '../../types/api';
import { ExportDialog } from '../flight-log/ExportDialog';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

interface FormerOperatorsSectionProps {
  operators: FormerOperator[];
}

export function FormerOperatorsSection({ operators }: FormerOperatorsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const [selectedOperatorId, setSelectedOperatorId] = useState<string | null>(null);

  return (
    <Section title={t('profile.formerOperators.title')}>
      <ListGroup>
        {operators.map(({ id, legalName, flightCount, lastFlightAt }) => (
          <ListRow
            key={id}
            icon="book"
            title={legalName ?? t('profile.formerOperators.closed')}
            subtitle={t('profile.formerOperators.flights', {
              count: flightCount,
              date: formatCalendarDate(formatISO(lastFlightAt, { representation: 'date' })),
            })}
            trailing={<Icon name="share-outline" color="accent" sizePx={20} />}
            onPress={() => setSelectedOperatorId(id)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        {t('profile.formerOperators.hint')}
      </Text>
      {selectedOperatorId && (
        <ExportDialog
          formerOperatorId={selectedOperatorId}
          filters={{}}
          dateRange={null}
          onClose={() => setSelectedOperatorId(null)}
        />
      )}
    </Section>
  );
}
