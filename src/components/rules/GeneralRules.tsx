import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAirspaceStore } from '../../store/airspaceStore';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import type { TextButtonProps } from '../ui/TextButton';

export function GeneralRules({ action }: { action?: TextButtonProps }): ReactElement | null {
  const { t, i18n } = useTranslation();
  const generalRules = useAirspaceStore((state) => state.data?.country.generalRules);

  if (!generalRules?.length) return null;
  return (
    <Section title={t('check.generalRules')} action={action}>
      <Card className="gap-2 px-3.5 py-3">
        {generalRules.map((rule) => (
          <View key={rule.en} className="flex-row gap-2.5">
            <View className="mt-[7px] h-1 w-1 rounded-full bg-accent" />
            <Text variant="caption" color="textSecondary" className="flex-1">
              {rule[i18n.language] ?? rule.en}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
