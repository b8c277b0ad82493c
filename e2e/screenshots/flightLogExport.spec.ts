import { createUser, launchAs } from '../support/accounts';
import { openTab, pressButton } from '../support/signIn';
import { captureScreens } from './captureScreens';

captureScreens({
  'flight-log-export': async (page) => {
    await launchAs(page, await createUser(page.request, 'orgAdmin', { withFlightLogs: true }));
    await openTab(page, 'Logbook');
    await pressButton(page, 'Export');
  },
});
