import { buildCurvedOutline } from '../../dev/fakes/areaFileFactory';
import { importKml, SURVEY_OUTLINES } from '../support/areaImport';
import { openMap } from '../support/map';
import { pressButton } from '../support/signIn';
import { captureScreens } from './captureScreens';

const OUTLINES = {
  ...SURVEY_OUTLINES,
  'Reservoir shoreline with the eastern inlet and the spillway': buildCurvedOutline(240, 0.25),
};

captureScreens({
  'area-import-chooser': async (page) => {
    await openMap(page);
    await importKml(page, OUTLINES);
  },
  'area-import-enlarged': async (page) => {
    await openMap(page);
    await importKml(page, OUTLINES);
    await pressButton(page, /^Reservoir/);
  },
  'area-import-error': async (page) => {
    await openMap(page);
    await importKml(page, {
      Quarry: [
        [76000, 75000],
        [76500, 75000],
        [76500, 75400],
      ],
    });
  },
  'area-import-verdict': async (page) => {
    await openMap(page);
    await importKml(page, OUTLINES);
    await pressButton(page, /^Roof survey/);
  },
});
