import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findCaseFiles } from './caseFiles';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'clearway-cases-'));
});

afterEach(() => {
  rmSync(directory, { recursive: true });
});

function createFile(relativePath: string) {
  const filePath = path.join(directory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, '');
  return filePath;
}

test('case files are found at and under the directory', () => {
  const expectedPaths = [createFile('a/b/cases.json'), createFile('cases.json')];

  expect(findCaseFiles(directory)).toEqual(expectedPaths);
});

test('a directory without cases.json is an error', () => {
  createFile('schedule-cases.json');

  expect(() => findCaseFiles(directory)).toThrow('No cases.json');
});

test('a missing directory is an error', () => {
  expect(() => findCaseFiles(path.join(directory, 'missing'))).toThrow('is not a directory');
});
