import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GuestTab } from '../../components/guest/GuestTab';
import { PlanList } from '../../components/plans/PlanList';
import { DateRangeDialog } from '../../components/ui/DateRangeDialog';
import { IconButton } from '../../components/ui/IconButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { TabScreen } from '../../components/ui/TabScreen';
import { usePlansQuery } from '../../hooks/planQueries';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useIsSignedIn } from '../../store/sessionStore';
import type { DateRange } from '../../types/dates';
import type { TabParamList } from '../../types/navigation';

type PlanListScreenProps = BottomTabScreenProps<TabParamList, 'Plans'>;

function SignedInPlanList({ route, navigation: tabNavigation }: PlanListScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const tab = route.params?.tab ?? 'upcoming';
  const [dateRange, setDateRange] = useState<DateRange | null>(null);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const plansQuery = usePlansQuery(tab, dateRange);
  // Keeps the count on screen while another tab is loading.
  const pendingQuery = usePlansQuery('pending', dateRange);
  const pendingCount = (plansQuery.data ?? pendingQuery.data)?.pendingCount;
  useRefetchOnFocus(plansQuery.refetch);

  const headerActions = (
    <>
      <IconButton
        icon="calendar-outline"
        accessibilityLabel={t('calendar.title')}
        onPress={() => setIsCalendarOpen(true)}
      />
      <IconButton
        icon="add"
        accessibilityLabel={t('plans.add')}
        onPress={() => navigation.navigate('PlanForm', {})}
      />
    </>
  );

  return (
    <TabScreen title={t('tabs.plans.title')} headerActions={headerActions} isScrollable={false}>
      <View className="px-5 pb-3.5">
        <SegmentedControl
          accessibilityLabel={t('tabs.plans.title')}
          options={[
            { value: 'upcoming', label: t('plans.tabs.upcoming') },
            {
              value: 'pending',
              label: [t('plans.tabs.pending'), pendingCount].filter(Boolean).join(' · '),
            },
            { value: 'past', label: t('plans.tabs.past') },
          ]}
          value={tab}
          onChange={(selectedTab) => tabNavigation.setParams({ tab: selectedTab })}
        />
      </View>
      <PlanList
        key={tab}
        tab={tab}
        query={{ ...plansQuery, data: plansQuery.data?.plans }}
        dateRange={dateRange}
        onClearDateRange={() => setDateRange(null)}
      />
      {isCalendarOpen && (
        <DateRangeDialog
          value={dateRange}
          onChange={setDateRange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </TabScreen>
  );
}

export function PlanListScreen(props: PlanListScreenProps): ReactElement {
  return useIsSignedIn() ? <SignedInPlanList {...props} /> : <GuestTab name="plans" />;
}
