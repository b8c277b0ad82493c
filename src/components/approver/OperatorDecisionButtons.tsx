import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsConnected } from '../../hooks/useDeviceStatus';
import type { OperatorDetail, ReviewAction } from '../../types/api';
import { Button } from '../ui/Button';
import { hasActiveDuplicate } from './activeDuplicate';

const BUTTONS = [
  { action: 'return', isActivation: false },
  { action: 'suspend', isActivation: false },
  { action: 'activate', isActivation: true },
  { action: 'reinstate', isActivation: true },
] as const;

interface OperatorDecisionButtonsProps {
  operator: OperatorDetail;
  isDisabled: boolean;
  onSelect: (action: ReviewAction) => void;
}

export function OperatorDecisionButtons({
  operator,
  isDisabled,
  onSelect,
}: OperatorDecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const buttons = BUTTONS.filter(({ action }) => operator.availableActions.includes(action));

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {buttons.map(({ action, isActivation }) => (
        <Button
          key={action}
          variant={isActivation ? 'primary' : 'destructive'}
          label={t(`approver.decisions.${action}.label`)}
          isDisabled={isDisabled || !isConnected || (isActivation && hasActiveDuplicate(operator))}
          onPress={() => onSelect(action)}
          className="grow"
        />
      ))}
    </View>
  );
}
