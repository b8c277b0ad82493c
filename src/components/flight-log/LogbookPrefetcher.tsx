import { useAccountQuery } from '../../hooks/accountQueries';
import {
  useFlightLogsQuery,
  useFlightSummaryQuery,
  useYearSummaryQuery,
} from '../../hooks/flightLogQueries';

/** Caches the logbook's first page, totals and chart, so that it opens offline before any visit. */
export function LogbookPrefetcher(): null {
  useFlightLogsQuery({}, { isEnabled: Boolean(useAccountQuery().data?.operator) });
  useFlightSummaryQuery();
  useYearSummaryQuery();

  return null;
}
