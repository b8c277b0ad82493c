import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Plan } from '../../types/api';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { TINT_CLASSES } from '../ui/tones';

interface MessagesButtonProps {
  plan: Plan;
  /** Shows only the icon. */
  isCompact?: boolean;
}

export function MessagesButton({ plan, isCompact = false }: MessagesButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const count = plan.unreadMessageCount;
  const label =
    count > 0
      ? `${t('messages.title')} · ${t('messages.newCount', { count })}`
      : t('messages.title');

  function openMessages(): void {
    navigation.navigate('Messages', { planId: plan.id });
  }

  if (!isCompact) {
    return <Button variant="secondary" icon="chatbubbles" label={label} onPress={openMessages} />;
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={openMessages}
      className={clsx(
        'min-h-[52px] w-14 items-center justify-center rounded-button border active:opacity-70',
        TINT_CLASSES.accent,
      )}
    >
      <Icon name="chatbubbles" color="accent" />
      {count > 0 && (
        <View className="absolute right-2 top-2 h-2.5 w-2.5 rounded-full bg-approvalRequired" />
      )}
    </Pressable>
  );
}
