import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonthKey } from '../../domain/flight-log/months';
import { convertToTimeFilter } from '../../domain/timeFilter';
import {
  isUnfiltered,
  type LogFilters,
  useFlightLogsQuery,
  useFlightSummaryQuery,
  useRefreshFlightLogs,
} from '../../hooks/flightLogQueries';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useOutboxItems } from '../../store/outboxStore';
import { useRecordedFlightStore } from '../../store/recordedFlightStore';
import type { DateRange } from '../../types/dates';
import { PagedList } from '../query/PagedList';
import { Button } from '../ui/Button';
import { DateRangeChip } from '../ui/DateRangeChip';
import { EmptyState } from '../ui/EmptyState';
import { LogFilterChips } from './LogFilterChips';
import { LogRow } from './LogRow';
import { MonthHeading } from './MonthHeading';
import { RecordedFlights } from './RecordedFlights';
import { UnsentLogs } from './UnsentLogs';
import { YearCard } from './YearCard';

interface LogListProps {
  filters: LogFilters;
  dateRange: DateRange | null;
  onFiltersChange: (filters: LogFilters) => void;
  onClearDateRange: () => void;
}

export function LogList({
  filters,
  dateRange,
  onFiltersChange,
  onClearDateRange,
}: LogListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const query = { ...filters, ...(dateRange && convertToTimeFilter(dateRange)) };
  const logsQuery = useFlightLogsQuery(query);
  const summary = useFlightSummaryQuery(query).data;
  const unsentLogs = useOutboxItems('flightLog');
  const hasRecordedFlights = useRecordedFlightStore(({ items }) => items.length > 0);
  const refreshLogs = useRefreshFlightLogs();
  useRefetchOnFocus(refreshLogs);
  const isFiltered = !isUnfiltered(query);

  function clearFilters(): void {
    onFiltersChange({});
    onClearDateRange();
  }

  function renderEmptyState(): ReactElement | null {
    if (isFiltered) {
      return (
        <EmptyState icon="funnel-outline" {...t('flightLog.noMatches', { returnObjects: true })}>
          <Button variant="secondary" label={t('flightLog.filters.clear')} onPress={clearFilters} />
        </EmptyState>
      );
    }
    if (unsentLogs.length > 0 || hasRecordedFlights) return null;
    return (
      <EmptyState icon="book-outline" {...t('flightLog.empty', { returnObjects: true })}>
        <Button
          icon="add"
          label={t('flightLog.addFirst')}
          onPress={() => navigation.navigate('FlightLogForm', {})}
        />
      </EmptyState>
    );
  }

  return (
    <PagedList
      query={logsQuery}
      offlineMessage={t('flightLog.offline')}
      onRefresh={refreshLogs}
      header={
        <>
          <UnsentLogs logs={unsentLogs} />
          <RecordedFlights />
          {(isFiltered || logsQuery.isPending || Boolean(logsQuery.data?.length)) && (
            <>
              {dateRange ? (
                <DateRangeChip range={dateRange} onClear={onClearDateRange} />
              ) : (
                <YearCard filters={filters} />
              )}
              <LogFilterChips filters={filters} onChange={onFiltersChange} />
            </>
          )}
        </>
      }
      emptyState={renderEmptyState()}
      getGroupKey={(log) => getMonthKey(log.actualStart)}
      renderGroupHeader={(log) => (
        <MonthHeading timeMs={Date.parse(log.actualStart)} summary={summary} />
      )}
      renderRow={(log) => (
        <LogRow log={log} onPress={() => navigation.navigate('FlightLog', { logId: log.id })} />
      )}
    />
  );
}
