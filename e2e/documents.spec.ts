import { expect, type Page, test } from '@playwright/test';

import {
  chooseFile,
  createPdfFile,
  generatePdf,
  getViewer,
  openDocumentList,
  openInsurance,
} from './support/documents';
import { openTab, pressButton } from './support/signIn';

async function openAuthorizationForm(page: Page): Promise<void> {
  await openDocumentList(page, 'operator');
  await pressButton(page, 'Add document');
  await pressButton(page, /^Type/);
  await page.getByRole('radio', { name: 'Authorization' }).click();
}

test('an uploaded PDF can be read to its last page', async ({ page }) => {
  const pdf = await generatePdf(page, 12);
  await openAuthorizationForm(page);
  await chooseFile(page, pdf);
  await pressButton(page, 'Upload');

  await pressButton(page, /Authorization No expiry date/);
  await getViewer(page).getByText('12 / 12').scrollIntoViewIfNeeded();

  await expect(getViewer(page).getByRole('img', { name: 'Section 12' })).toBeVisible();
});

test('a text file named as a PDF is refused and not stored', async ({ page }) => {
  await openAuthorizationForm(page);
  await chooseFile(page, createPdfFile(Buffer.from('Plain text')));

  await pressButton(page, 'Upload');

  await expect(page.getByText('This file isn’t a PDF, JPEG or PNG')).toBeVisible();
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await expect(page.getByRole('heading', { name: 'Documents' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Authorization/ })).toBeHidden();
});

test('a failed replacement keeps the old file', async ({ page }) => {
  await openInsurance(page);
  await pressButton(page, 'Replace');
  await chooseFile(page, createPdfFile(Buffer.from('Plain text')));
  await pressButton(page, 'Upload');
  await page.getByText('This file isn’t a PDF, JPEG or PNG').waitFor();

  await page.reload();
  await openTab(page, 'Profile');
  await pressButton(page, /Insurance Expires/);

  await expect(getViewer(page).getByRole('img', { name: 'Insurance certificate' })).toBeVisible();
});

test('the viewer shows the photo that replaced a PDF', async ({ page }) => {
  await openInsurance(page);
  await pressButton(page, 'Replace');
  await chooseFile(page, 'assets/icon.png', 'Choose a photo');

  await pressButton(page, 'Upload');

  await expect(getViewer(page).getByAltText('icon.png')).toHaveJSProperty('naturalWidth', 1024);
});

test('a deleted document is removed from the list', async ({ page }) => {
  await openInsurance(page);
  await pressButton(page, 'Delete');

  await pressButton(page, 'Delete document');

  await expect(page.getByRole('heading', { name: 'Documents' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Insurance Expires/ })).toBeHidden();
});
