import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAirspaceStore } from '../../store/airspaceStore';
import { setPrefersPilotMode, usePreferencesStore } from '../../store/preferencesStore';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { IdentityCard } from './IdentityCard';

const MODES = ['approver', 'pilot'] as const;

export function ApproverCard({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const authorityName = useAirspaceStore((state) => state.data?.country.authority.name);
  const mode = usePreferencesStore((state) => (state.prefersPilotMode ? 'pilot' : 'approver'));

  return (
    <IdentityCard
      label={t('profile.approver.label')}
      title={authorityName ?? t('profile.approver.authority')}
      identifier={email}
    >
      <View className="gap-2.5 border-t border-border bg-background/60 p-3.5">
        <SegmentedControl
          accessibilityLabel={t('profile.approver.mode')}
          options={MODES.map((value) => ({ value, label: t(`profile.modes.${value}.label`) }))}
          value={mode}
          onChange={(value) => setPrefersPilotMode(value === 'pilot')}
        />
        <Text variant="caption" color="textSecondary">
          {t(`profile.modes.${mode}.description`)}
        </Text>
      </View>
    </IdentityCard>
  );
}
