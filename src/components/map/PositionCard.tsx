import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationPrompt } from '../../hooks/useLocation';
import { usePositionCheck } from '../../hooks/usePositionCheck';
import { useAdapters } from '../../platform/AdaptersContext';
import { useLocationStore } from '../../store/locationStore';
import { PositionCardFrame } from './PositionCardFrame';
import { PositionVerdictCard } from './PositionVerdictCard';

/** The live verdict for where the user stands, or what prevents it. */
export function PositionCard(): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { permission, fix, hasFailed } = useLocationStore();
  const positionCheck = usePositionCheck();
  const promptForLocation = useLocationPrompt();

  if (positionCheck !== null) return <PositionVerdictCard positionCheck={positionCheck} />;
  if (permission === 'undetermined') {
    return (
      <PositionCardFrame
        tone="accent"
        icon="navigate"
        {...t('map.position.undetermined', { returnObjects: true })}
        action={{ icon: 'chevron-forward', onPress: promptForLocation }}
      />
    );
  }
  const isFixTooImprecise = fix !== null;
  if (permission === 'denied' || hasFailed || isFixTooImprecise) {
    const cause = permission === 'denied' ? 'denied' : 'failed';
    return (
      <PositionCardFrame
        tone="textSecondary"
        icon="navigate-outline"
        {...t(`map.position.${cause}`, { returnObjects: true })}
        action={{ icon: 'settings-outline', onPress: () => void system.openAppSettings() }}
      />
    );
  }
  return (
    <PositionCardFrame
      tone="textSecondary"
      icon="locate"
      {...t('map.position.searching', { returnObjects: true })}
    />
  );
}
