import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type RecordedFlight,
  resolveLegs,
  sumFlightTimeMs,
} from '../../domain/flight-log/recordedFlight';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { LabelledValue } from '../ui/LabelledValue';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

interface LandedDialogProps {
  flight: RecordedFlight;
  mayTakeOff: boolean;
  onFinish: () => void;
  onUndo: () => void;
  onClose: () => void;
}

export function LandedDialog({
  flight,
  mayTakeOff,
  onFinish,
  onUndo,
  onClose,
}: LandedDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const legs = resolveLegs(flight, useCurrentMinuteMs());

  const footer = (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-2.5">
        {mayTakeOff && (
          <Button
            variant="secondary"
            icon="battery-charging"
            label={t('flightLog.landed.flyAgain')}
            onPress={onClose}
            className="grow"
          />
        )}
        <Button
          icon="checkmark"
          label={t('flightLog.landed.finish')}
          onPress={onFinish}
          className="grow"
        />
      </View>
      <TextButton label={t('flightLog.landed.undo')} onPress={onUndo} />
    </View>
  );

  return (
    <Dialog title={t('flightLog.landed.title')} footer={footer} onClose={onClose}>
      <Card className="gap-2.5 p-3.5">
        {legs.map(({ id, startMs, endMs }, index) => (
          <LabelledValue
            key={id}
            label={t('flightLog.leg', { number: index + 1 })}
            value={`${formatTime(startMs)}–${formatTime(endMs)}`}
          />
        ))}
        <View className="h-px bg-border" />
        <LabelledValue
          label={t('flightLog.fields.flightTime')}
          value={formatDuration(sumFlightTimeMs(legs))}
        />
      </Card>
      <Text color="textSecondary">
        {t(mayTakeOff ? 'flightLog.landed.message' : 'flightLog.landed.noTakeOff')}
      </Text>
    </Dialog>
  );
}
