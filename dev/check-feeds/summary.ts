/** Prints `N passed, N failed`, and sets a non-zero exit code when anything failed. */
export function reportSummary(passFlags: boolean[]): void {
  const failedCount = passFlags.filter((hasPassed) => !hasPassed).length;
  console.log(`${passFlags.length - failedCount} passed, ${failedCount} failed`);
  if (failedCount > 0) process.exitCode = 1;
}
