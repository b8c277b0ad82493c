import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GeneralRules } from '../../components/rules/GeneralRules';
import { RulesByClass } from '../../components/rules/RulesByClass';
import { RulesByDrone } from '../../components/rules/RulesByDrone';
import { Banner } from '../../components/ui/Banner';
import { StackScreen } from '../../components/ui/StackScreen';
import { Text } from '../../components/ui/Text';
import { useAirspaceStore } from '../../store/airspaceStore';
import { useIsSignedIn } from '../../store/sessionStore';
import type { RootScreenProps } from '../../types/navigation';

export function RulesScreen({ route }: RootScreenProps<'Rules'>): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const country = useAirspaceStore((state) => state.data?.country);

  return (
    <StackScreen title={t('rules.title')}>
      {isSignedIn ? <RulesByDrone initialDroneId={route.params.droneId} /> : <RulesByClass />}
      {country ? (
        <GeneralRules />
      ) : (
        <Banner
          severity="info"
          icon="cloud-offline"
          {...t('rules.notDownloaded', { returnObjects: true })}
        />
      )}
      <Text variant="caption" color="textTertiary">
        {t('rules.source')}
      </Text>
    </StackScreen>
  );
}
