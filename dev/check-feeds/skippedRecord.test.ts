import { describeSkippedRecords } from './skippedRecord';

const RECORD = { recordIndex: 3, sourceId: 'A', reason: 'geometry is missing' };
const MESSAGE = 'skipped recordIndex=3 sourceId=A: geometry is missing';

test('an unexpired skipped record is a failure', () => {
  expect(describeSkippedRecords([{ ...RECORD, isExpired: false }])).toEqual({
    failures: [MESSAGE],
    notices: [],
  });
});

test('an expired skipped record is only a notice', () => {
  expect(describeSkippedRecords([{ ...RECORD, isExpired: true }])).toEqual({
    failures: [],
    notices: [MESSAGE],
  });
});
