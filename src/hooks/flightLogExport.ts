import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { convertToTimeFilter } from '../domain/timeFilter';
import { getCurrentLanguage, i18n } from '../i18n';
import { useAdapters } from '../platform/AdaptersContext';
import type { ExportFile, SharingGateway } from '../platform/sharing';
import { type ApiClient, sendRequest, TRANSFER_TIMEOUT_MS } from '../services/api/client';
import type { DateRange } from '../types/dates';
import type { LogFilters } from './flightLogQueries';
import { useServices } from './useServices';

export interface ExportRequest {
  format: ExportFile['format'];
  filters: LogFilters;
  /** Null exports every date. */
  dateRange: DateRange | null;
  /** Exports the user's own flights for this operator instead of the current one's. */
  formerOperatorId?: string;
}

function getBaseName(dateRange: DateRange | null): string {
  const prefix = i18n.t('logExport.fileName');
  return dateRange ? `${prefix}_${dateRange.firstDate}_${dateRange.lastDate}` : prefix;
}

async function createExportFile(
  api: ApiClient,
  sharing: SharingGateway,
  { format, filters, dateRange, formerOperatorId }: ExportRequest,
): Promise<ExportFile> {
  const query = {
    ...filters,
    ...(dateRange && convertToTimeFilter(dateRange)),
    formerOperatorId,
    format: format === 'pdf' ? 'html' : 'csv',
    language: getCurrentLanguage(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  } as const;
  // Reading the body as text would remove the CSV file's byte order mark.
  const body = await sendRequest(
    (signal) =>
      api.GET('/flight-logs/export', { params: { query }, parseAs: 'arrayBuffer', signal }),
    TRANSFER_TIMEOUT_MS,
  );
  const bytes = new Uint8Array(body);
  return format === 'pdf'
    ? sharing.createPdfFile(getBaseName(dateRange), new TextDecoder().decode(bytes))
    : sharing.createCsvFile(getBaseName(dateRange), bytes);
}

/**
 * Opens the share sheet with an export, unless the component has unmounted by then. The file stays
 * until the next export, launch or sign-out, because an Android receiver can read it late.
 */
export function useFlightLogExportMutation(): UseMutationResult<void, Error, ExportRequest> {
  const { api } = useServices();
  const { sharing } = useAdapters();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useMutation({
    async mutationFn(request) {
      sharing.deleteExportFiles();
      const file = await createExportFile(api, sharing, request);
      if (isMountedRef.current) await sharing.shareFile(file);
    },
  });
}
