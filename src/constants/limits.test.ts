import sharedCases from '../../server/tests/checks/airspace_cases.json';
import * as limits from './limits';

test("the limits equal the server's", () => {
  expect({ ...limits }).toEqual(sharedCases.limits);
});
