import { screen } from '@testing-library/react-native';

import {
  buildCurvedOutline,
  buildKml,
  buildKmlPolygon,
  buildPlacemark,
} from '../../../dev/fakes/areaFileFactory';
import { launchApp, TEST_NOW } from '../../../dev/testing/launchApp';
import { pressButton } from '../../../dev/testing/screenSteps';
import { createZoneServer } from '../../../dev/testing/zoneServer';
import { MAX_AREA_FILE_SIZE_BYTES } from '../../domain/area-import/importLimits';
import { useFlightStore } from '../../store/flightStore';

const QUARRY_OUTLINE = buildCurvedOutline(4);
const QUARRY = buildPlacemark('Quarry', buildKmlPolygon(QUARRY_OUTLINE));
const LAKE = buildPlacemark('Lake', buildKmlPolygon(buildCurvedOutline(240)));
const DISTRICT = buildPlacemark(
  'District',
  buildKmlPolygon([
    [6, 49.5],
    [6.4, 49.5],
    [6.4, 49.9],
  ]),
);

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
});

async function importFile(content: string) {
  const { files } = await launchApp(createZoneServer([]));
  const readText = jest.spyOn(files.filePicker, 'readText');
  await pressButton('Draw an area');
  files.queueFile('survey.kml', content);
  await pressButton(/^Import a KML/);
  return { files, readText };
}

test('imports the only shape of a file directly', async () => {
  await importFile(buildKml(QUARRY));

  expect(useFlightStore.getState().areaDraft).toMatchObject({ vertices: QUARRY_OUTLINE });
});

test('lists several shapes with their names and sizes', async () => {
  await importFile(buildKml(QUARRY, LAKE));

  expect(screen.getByRole('button', { name: /Quarry/ })).toHaveTextContent(/28\.9 ha · 4 corners/);
});

test('asks for confirmation before it imports an enlarged outline', async () => {
  await importFile(buildKml(LAKE));

  expect(screen.getByText(/“Lake” has more than 100 corners/)).toBeOnTheScreen();
  expect(useFlightStore.getState().areaDraft).toMatchObject({ vertices: [] });
});

test('imports an enlarged outline after confirmation', async () => {
  await importFile(buildKml(LAKE));

  await pressButton('Use the larger area');

  expect(useFlightStore.getState().areaDraft).toHaveProperty('vertices.length', 48);
});

test('returns to the list after an invalid shape', async () => {
  await importFile(buildKml(QUARRY, DISTRICT));
  await pressButton(/District/);

  await pressButton('Choose another shape');

  expect(screen.getByRole('button', { name: /Quarry/ })).toBeOnTheScreen();
});

test('rejects an oversized file without reading it', async () => {
  const { readText } = await importFile('x'.repeat(MAX_AREA_FILE_SIZE_BYTES + 1));

  expect(screen.getByText(/reads files up to 2 MB/)).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});

test('reports a read failure', async () => {
  const { files, readText } = await importFile('');
  files.queueFile('survey.kml', buildKml(QUARRY));
  readText.mockRejectedValue(new Error('Read failed'));

  await pressButton('Choose another file');

  expect(screen.getByText('Can’t open this file')).toBeOnTheScreen();
});
