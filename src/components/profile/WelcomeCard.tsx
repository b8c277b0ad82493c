import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Account } from '../../types/api';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { IdentityCard } from './IdentityCard';

export function WelcomeCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <IdentityCard
      label={t('profile.newUser.label')}
      title={t('profile.newUser.title')}
      identifier={account.user.email}
    >
      {account.invitations.length === 0 && (
        <View className="gap-3 border-t border-border bg-background/60 p-4">
          <Text variant="caption" color="textSecondary">
            {t('profile.newUser.message')}
          </Text>
          <Button
            label={t('profile.newUser.register')}
            onPress={() => navigation.navigate('Registration')}
          />
        </View>
      )}
    </IdentityCard>
  );
}
