import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COLORS } from '../../constants/theme';
import type { FlightAction } from '../../hooks/liveFlightQueries';
import { useIsConnected } from '../../hooks/useDeviceStatus';
import type { LiveFlight } from '../../types/api';
import { ReviewPlanRow } from '../approver/ReviewPlanRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { LandingOrderStatus } from './LandingOrderStatus';
import { getCurrentLandingOrder } from './liveItems';
import { PilotPhone } from './PilotPhone';

/** A landing order also revokes the clearance, so a flight in progress needs no second action. */
function findFlightAction(flight: LiveFlight): FlightAction | null {
  const { clearance, landingOrder, status } = flight;
  if (status === 'completed') return null;
  if (status === 'active' && landingOrder?.acknowledgedAt !== null) {
    return { type: 'orderLanding', flight };
  }
  if (clearance?.status === 'granted') return { type: 'revoke', flight, clearanceId: clearance.id };
  return null;
}

interface LiveFlightCardProps {
  flight: LiveFlight;
  mapButton: ReactNode;
  onAction: (action: FlightAction) => void;
}

export function LiveFlightCard({ flight, mapButton, onAction }: LiveFlightCardProps): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { pilot, pilotPhone, purpose, reference } = flight;
  const landingOrder = getCurrentLandingOrder(flight);
  const isUnacknowledged = landingOrder?.acknowledgedAt === null;
  const action = findFlightAction(flight);

  return (
    <Card
      role="group"
      aria-label={`${purpose}, ${reference}`}
      style={isUnacknowledged ? { borderColor: COLORS.prohibited } : undefined}
    >
      {landingOrder && <LandingOrderStatus order={landingOrder} />}
      <View className="flex-row items-center pr-3.5">
        <View className="flex-1">
          <ReviewPlanRow plan={flight}>
            {flight.status === 'completed' && (
              <Text variant="caption" color="prohibitedLight" className="mt-1">
                {t('live.planEnded')}
              </Text>
            )}
          </ReviewPlanRow>
        </View>
        {mapButton}
      </View>
      <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-2 border-t border-border px-3.5 py-0.5">
        <Text variant="control" className="shrink py-2">
          {pilot?.name}
        </Text>
        <PilotPhone phone={pilotPhone} isUrgent={isUnacknowledged} />
      </View>
      {action && (
        <Button
          variant="destructive"
          label={t(`live.actions.${action.type}.label`)}
          isDisabled={!isConnected}
          onPress={() => onAction(action)}
          className="mx-3.5 mb-3.5"
        />
      )}
    </Card>
  );
}
