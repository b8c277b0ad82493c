import { millisecondsInSecond } from 'date-fns/constants';
import { type ReactElement, useEffect, useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const RESEND_DELAY_S = 30;

interface ResendButtonProps {
  isLoading: boolean;
  onPress: () => void;
}

/** Counts down from its mount, then offers to send the code again. */
export function ResendButton({ isLoading, onPress }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const [remainingS, setRemainingS] = useState(RESEND_DELAY_S);

  useEffect(() => {
    // Timers pause while the mail app is in the foreground, so each tick reads the clock.
    const startMs = Date.now();
    const timer = setInterval(() => {
      const elapsedS = Math.round((Date.now() - startMs) / millisecondsInSecond);
      setRemainingS(Math.max(RESEND_DELAY_S - elapsedS, 0));
    }, millisecondsInSecond);
    return () => clearInterval(timer);
  }, []);

  if (remainingS === 0 && !isLoading) {
    return <TextButton label={t('auth.code.resend')} onPress={onPress} />;
  }
  return (
    <View className="min-h-11 justify-center">
      {isLoading ? (
        <ActivityIndicator aria-label={t('common.loading')} color={COLORS.accent} />
      ) : (
        <Text color="textSecondary" className="text-center">
          <Trans
            i18nKey="auth.code.resendIn"
            values={{ time: `0:${String(remainingS).padStart(2, '0')}` }}
            components={{ data: <Text variant="dataValue" color="textSecondary" /> }}
          />
        </Text>
      )}
    </View>
  );
}
