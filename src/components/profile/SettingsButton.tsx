import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { IconButton } from '../ui/IconButton';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <IconButton
      icon="settings-outline"
      accessibilityLabel={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
