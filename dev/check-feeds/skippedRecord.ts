export interface SkippedRecord {
  recordIndex: number;
  sourceId: string | null;
  reason: string;
  isExpired: boolean;
}

function formatRecord({ recordIndex, sourceId, reason }: SkippedRecord): string {
  return `skipped recordIndex=${recordIndex} sourceId=${sourceId}: ${reason}`;
}

/** An expired record affects no verdict, so it gives a notice instead of a failure. */
export function describeSkippedRecords(records: SkippedRecord[]): {
  failures: string[];
  notices: string[];
} {
  return {
    failures: records.filter((record) => !record.isExpired).map(formatRecord),
    notices: records.filter((record) => record.isExpired).map(formatRecord),
  };
}
