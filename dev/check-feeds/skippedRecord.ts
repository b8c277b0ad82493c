interface SkippedRecord {
  recordIndex: number;
  sourceId: string | null;
  reason: string;
  isExpired: boolean;
}

export interface RecordReport {
  format: string;
  skippedRecords: SkippedRecord[];
  ignoredRecords: { sourceId: string; reason: string }[];
}

function formatRecord({ recordIndex, sourceId, reason }: SkippedRecord): string {
  return `skipped recordIndex=${recordIndex} sourceId=${sourceId}: ${reason}`;
}

/** Only an unexpired geozone is a failure. NOTAMs are free text, so only their cases can fail. */
export function describeSkippedRecords({ format, skippedRecords, ignoredRecords }: RecordReport): {
  failures: string[];
  notices: string[];
} {
  const isFailure = (record: SkippedRecord) => format !== 'notam' && !record.isExpired;
  return {
    failures: skippedRecords.filter(isFailure).map(formatRecord),
    notices: [
      ...ignoredRecords.map(({ sourceId, reason }) => `IGNORED sourceId=${sourceId}: ${reason}`),
      ...skippedRecords
        .filter((record) => !isFailure(record))
        .map((record) => `${record.isExpired ? 'EXPIRED' : 'REJECTED'} ${formatRecord(record)}`),
    ],
  };
}
