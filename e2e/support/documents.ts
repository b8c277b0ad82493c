import type { FrameLocator, Page } from '@playwright/test';

import { createUser, launchAs, type UserKind } from './accounts';
import { openTab, pressButton } from './signIn';

interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createPdfFile(buffer: Buffer): TestFile {
  return { name: 'renewed-policy.pdf', mimeType: 'application/pdf', buffer };
}

/** Prints a PDF with embedded fonts, whose pages read "Section 1", "Section 2" and so on. */
export async function generatePdf(page: Page, pageCount = 1): Promise<TestFile> {
  const printPage = await page.context().newPage();
  const headings = Array.from(
    { length: pageCount },
    (_, index) => `<h1 style="break-before: page">Section ${index + 1}</h1>`,
  );
  await printPage.setContent(headings.join(''));
  const buffer = await printPage.pdf({ format: 'A4' });
  await printPage.close();
  return createPdfFile(buffer);
}

export async function openDocumentList(page: Page, kind: UserKind): Promise<void> {
  await launchAs(page, await createUser(page.request, kind));
  await openTab(page, 'Profile');
}

export async function openInsurance(page: Page): Promise<void> {
  await openDocumentList(page, 'orgAdmin');
  await pressButton(page, /Insurance Expires/);
}

/** A string is the path of a file. */
export async function chooseFile(
  page: Page,
  file: TestFile | string,
  buttonName = 'Choose a file',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export function getViewer(page: Page): FrameLocator {
  return page.frameLocator('.document-viewer');
}
