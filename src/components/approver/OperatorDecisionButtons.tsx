import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsConnected } from '../../hooks/useDeviceStatus';
import type { ReviewAction } from '../../types/api';
import { Button } from '../ui/Button';

const BUTTONS = [
  { action: 'return', variant: 'destructive' },
  { action: 'suspend', variant: 'destructive' },
  { action: 'activate', variant: 'primary' },
  { action: 'reinstate', variant: 'primary' },
] as const;

interface OperatorDecisionButtonsProps {
  availableActions: ReviewAction[];
  isDisabled: boolean;
  onSelect: (action: ReviewAction) => void;
}

export function OperatorDecisionButtons({
  availableActions,
  isDisabled,
  onSelect,
}: OperatorDecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const buttons = BUTTONS.filter(({ action }) => availableActions.includes(action));

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {buttons.map(({ action, variant }) => (
        <Button
          key={action}
          variant={variant}
          label={t(`approver.decisions.${action}.label`)}
          isDisabled={isDisabled || !isConnected}
          onPress={() => onSelect(action)}
          className="grow"
        />
      ))}
    </View>
  );
}
