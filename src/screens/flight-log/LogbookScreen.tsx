import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportDialog } from '../../components/flight-log/ExportDialog';
import { LogList } from '../../components/flight-log/LogList';
import { GuestTab } from '../../components/guest/GuestTab';
import { Button } from '../../components/ui/Button';
import { DateRangeDialog } from '../../components/ui/DateRangeDialog';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { TabScreen } from '../../components/ui/TabScreen';
import { useAccountQuery } from '../../hooks/accountQueries';
import type { LogFilters } from '../../hooks/flightLogQueries';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useIsSignedIn } from '../../store/sessionStore';
import type { DateRange } from '../../types/dates';

function OperatorLogbook(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [filters, setFilters] = useState<LogFilters>({});
  const [dateRange, setDateRange] = useState<DateRange | null>(null);
  const [dialog, setDialog] = useState<'calendar' | 'export' | null>(null);

  const headerActions = (
    <>
      <IconButton
        icon="calendar-outline"
        accessibilityLabel={t('calendar.title')}
        onPress={() => setDialog('calendar')}
      />
      <IconButton
        icon="share-outline"
        accessibilityLabel={t('flightLog.export')}
        onPress={() => setDialog('export')}
      />
      <IconButton
        icon="add"
        accessibilityLabel={t('flightLog.add')}
        onPress={() => navigation.navigate('FlightLogForm', {})}
      />
    </>
  );

  return (
    <TabScreen title={t('tabs.logbook.title')} headerActions={headerActions} isScrollable={false}>
      <LogList
        filters={filters}
        dateRange={dateRange}
        onFiltersChange={setFilters}
        onClearDateRange={() => setDateRange(null)}
      />
      {dialog === 'calendar' && (
        <DateRangeDialog
          value={dateRange}
          onChange={setDateRange}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'export' && (
        <ExportDialog filters={filters} dateRange={dateRange} onClose={() => setDialog(null)} />
      )}
    </TabScreen>
  );
}

export function LogbookScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isSignedIn = useIsSignedIn();
  const needsOperator = useAccountQuery().data?.operator === null;

  if (!isSignedIn) return <GuestTab name="logbook" />;
  if (!needsOperator) return <OperatorLogbook />;
  return (
    <TabScreen title={t('tabs.logbook.title')}>
      <EmptyState icon="book-outline" {...t('flightLog.noOperator', { returnObjects: true })}>
        <Button
          label={t('flightLog.openProfile')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
        />
      </EmptyState>
    </TabScreen>
  );
}
