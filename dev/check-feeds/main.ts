import { createAirspace } from '../../src/domain/airspace/airspace';
import { runScript, ScriptError } from '../scripts/script';
import { findCaseFiles } from './caseFiles';
import { findMismatches, runAppCheck } from './feedCase';
import { runServerCheck } from './serverCheck';
import { describeSkippedRecords } from './skippedRecord';
import { reportSummary } from './summary';

/** Returns the failure messages of each skipped record and each case; none means that it passed. */
function checkCaseFile(casesPath: string): string[][] {
  const report = runServerCheck(casesPath);
  if ('error' in report) return [[report.error]];

  const { failures, notices } = describeSkippedRecords(report);
  for (const notice of notices) console.log(`  ${notice}`);

  const airspace = createAirspace({ zones: report.zones, coverage: null, hasZoneData: true });
  return [
    ...failures.map((failure) => [failure]),
    ...report.results.map(({ feedCase, serverOutcome }) =>
      Object.entries({ server: serverOutcome, app: runAppCheck(airspace, feedCase) }).flatMap(
        ([implementation, outcome]) =>
          findMismatches(feedCase, outcome).map(
            (mismatch) => `${feedCase.id} (${implementation}): ${mismatch}`,
          ),
      ),
    ),
  ];
}

runScript(() => {
  const [directory, ...extraArguments] = process.argv.slice(2);
  if (directory === undefined || extraArguments.length > 0) {
    throw new ScriptError('Usage: npm run check:feeds -- DIRECTORY');
  }

  const passFlags = findCaseFiles(directory).flatMap((casesPath) => {
    console.log(casesPath);
    const failureLists = checkCaseFile(casesPath);
    for (const failure of failureLists.flat()) console.log(`  FAIL ${failure}`);
    return failureLists.map((failures) => failures.length === 0);
  });
  reportSummary(passFlags);
});
