import type { Page } from '@playwright/test';

import { setDeviceState } from '../support/device';
import {
  chooseFile,
  createPdfFile,
  getViewer,
  openDocumentList,
  openInsurance,
} from '../support/documents';
import { pressButton } from '../support/signIn';
import { captureScreens } from './captureScreens';

const DAMAGED_PDF = createPdfFile(Buffer.from('%PDF-1.7'.padEnd(2_400_000)));

async function openReplacementForm(page: Page, file = DAMAGED_PDF): Promise<void> {
  await openInsurance(page);
  await pressButton(page, 'Replace');
  await chooseFile(page, file);
}

captureScreens({
  'documents-list': (page) => openDocumentList(page, 'orgAdmin'),
  'documents-empty': async (page) => {
    await page.route('**/documents', (route) =>
      route.fulfill({ json: { items: [], nextCursor: null } }),
    );
    await openDocumentList(page, 'operator');
    await page.getByText('No documents yet').scrollIntoViewIfNeeded();
  },
  'document-form': async (page) => {
    await openDocumentList(page, 'operator');
    await pressButton(page, 'Add document');
  },
  'document-details': async (page) => {
    await openDocumentList(page, 'orgAdmin');
    await pressButton(page, /^Pilot competency/);
    await pressButton(page, 'Edit details');
    await page.getByRole('button', { name: /^Pilot:/ }).waitFor();
  },
  'document-too-large': (page) =>
    openReplacementForm(page, createPdfFile(Buffer.alloc(11_000_000))),
  'document-uploading': async (page) => {
    await openReplacementForm(page);
    const session = await page.context().newCDPSession(page);
    await session.send('Network.enable');
    await session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: 600_000,
    });
    await pressButton(page, 'Upload');
  },
  'document-upload-failed': async (page) => {
    await openReplacementForm(page);
    await setDeviceState(page, { isOnline: false });
    await pressButton(page, 'Upload');
  },
  'document-viewer': async (page) => {
    await openInsurance(page);
    await getViewer(page).getByRole('img', { name: 'Insurance certificate' }).waitFor();
  },
  'document-damaged': async (page) => {
    await openReplacementForm(page);
    await pressButton(page, 'Upload');
    await page.getByText('Can’t show this file').waitFor();
  },
  'document-offline': async (page) => {
    await openDocumentList(page, 'orgAdmin');
    await page.getByRole('button', { name: /Insurance Expires/ }).waitFor();
    await setDeviceState(page, { isOnline: false });
    await pressButton(page, /Insurance Expires/);
  },
  'document-deletion': async (page) => {
    await openInsurance(page);
    await pressButton(page, 'Delete');
  },
});
