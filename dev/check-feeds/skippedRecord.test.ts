import { describeSkippedRecords } from './skippedRecord';

const RECORD = { recordIndex: 3, sourceId: 'A', reason: 'geometry is missing', isExpired: false };
const REPORT = { format: 'ed269', skippedRecords: [RECORD], ignoredRecords: [] };
const MESSAGE = 'skipped recordIndex=3 sourceId=A: geometry is missing';

test('an unexpired skipped geozone is a failure', () => {
  expect(describeSkippedRecords(REPORT)).toEqual({ failures: [MESSAGE], notices: [] });
});

test('an expired skipped record is only a notice', () => {
  const skippedRecords = [{ ...RECORD, isExpired: true }];

  expect(describeSkippedRecords({ ...REPORT, skippedRecords })).toEqual({
    failures: [],
    notices: [`EXPIRED ${MESSAGE}`],
  });
});

test('a rejected NOTAM is only a notice', () => {
  expect(describeSkippedRecords({ ...REPORT, format: 'notam' })).toEqual({
    failures: [],
    notices: [`REJECTED ${MESSAGE}`],
  });
});

test('an ignored record is listed with its reason', () => {
  const ignoredRecords = [{ sourceId: 'B', reason: 'outside the coverage' }];

  expect(describeSkippedRecords({ format: 'notam', skippedRecords: [], ignoredRecords })).toEqual({
    failures: [],
    notices: ['IGNORED sourceId=B: outside the coverage'],
  });
});
