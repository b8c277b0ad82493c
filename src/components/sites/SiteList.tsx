import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Site } from '../../types/api';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { SiteCard } from './SiteCard';

export function SiteList({ sites }: { sites: Site[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  if (sites.length === 0) {
    return (
      <EmptyState icon="bookmark-outline" {...t('sites.empty', { returnObjects: true })}>
        <Button
          icon="map"
          label={t('sites.openMap')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true })}
        />
      </EmptyState>
    );
  }
  return (
    <Section title={t('sites.nextHour')}>
      <View className="gap-3">
        {sites.map((site) => (
          <SiteCard key={site.id} site={site} />
        ))}
      </View>
    </Section>
  );
}
