import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Account } from '../../types/api';
import { ExpiryBadge } from '../documents/ExpiryBadge';
import { Badge } from '../ui/Badge';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function OperationsSection({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { availableActions, counts, pilot } = account;

  return (
    <Section title={t('profile.operations.title')}>
      <ListGroup>
        <ListRow
          icon="hardware-chip"
          title={t('profile.operations.drones')}
          onPress={() => navigation.navigate('DroneList')}
        />
        {availableActions.includes('managePilots') && (
          <ListRow
            icon="people"
            title={t('profile.operations.pilots')}
            badge={
              counts.invitedPilots > 0 && (
                <Badge label={t('profile.operations.invited', { count: counts.invitedPilots })} />
              )
            }
            hasChevron
            onPress={() => navigation.navigate('PilotList')}
          />
        )}
        {pilot && (
          <ListRow
            icon="ribbon"
            title={t('profile.operations.ownPilot')}
            badge={
              pilot.certStatus && (
                <ExpiryBadge
                  status={pilot.certStatus}
                  daysUntilExpiry={pilot.certDaysUntilExpiry}
                />
              )
            }
            hasChevron
            onPress={() => navigation.navigate('PilotForm', { pilotId: pilot.id })}
          />
        )}
        {availableActions.includes('editRegistration') && (
          <ListRow
            icon="id-card"
            title={t('profile.operations.registration')}
            onPress={() => navigation.navigate('Registration')}
          />
        )}
      </ListGroup>
    </Section>
  );
}
