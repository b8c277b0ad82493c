import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Pilot } from '../../types/api';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { CertificateSummary } from './CertificateSummary';
import { getPilotName } from './pilotName';
import { PilotStatusBadge } from './PilotStatusBadge';

const ICONS = { active: 'person', invited: 'mail', removed: 'person-remove' } as const;

interface PilotCardProps {
  pilot: Pilot;
  isCurrentUser: boolean;
  onPress: () => void;
}

export function PilotCard({ pilot, isCurrentUser, onPress }: PilotCardProps): ReactElement {
  const { t } = useTranslation();
  const emailSubtitle = pilot.name ? pilot.inviteEmail : undefined;

  return (
    <Pressable role="button" onPress={onPress} className="active:opacity-70">
      <Card>
        <ListRow
          icon={ICONS[pilot.status]}
          iconTone={pilot.status === 'removed' ? 'textSecondary' : 'accent'}
          title={getPilotName(pilot)}
          subtitle={isCurrentUser ? t('pilots.you') : emailSubtitle}
          badge={pilot.status !== 'active' && <PilotStatusBadge status={pilot.status} />}
          hasChevron
        />
        {pilot.status === 'active' && (
          <View className="flex-row border-t border-border bg-background/60 px-3.5 py-2.5">
            <CertificateSummary pilot={pilot} />
          </View>
        )}
      </Card>
    </Pressable>
  );
}
