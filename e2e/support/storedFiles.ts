import { expect, type Page } from '@playwright/test';

/** Returns the name and text of each of the preview's files whose name starts with `namePrefix`. */
function readStoredFiles(page: Page, namePrefix: string): Promise<[string, string][]> {
  return page.evaluate(async (prefix) => {
    const { fileStore } = window.clearwayPreview;
    const names = (await fileStore.listFileNames()).filter((name) => name.startsWith(prefix));
    return Promise.all(
      names.map(async (name): Promise<[string, string]> => [name, await fileStore.readText(name)]),
    );
  }, namePrefix);
}

export async function waitForStoredText(
  page: Page,
  namePrefix: string,
  expectedText: string,
): Promise<void> {
  await expect(async () => {
    const files = await readStoredFiles(page, namePrefix);
    expect(files.some(([, text]) => text.includes(expectedText))).toBe(true);
  }).toPass();
}

/** Cuts each of the files in half, and returns their count. */
export async function truncateStoredFiles(page: Page, namePrefix: string): Promise<number> {
  const files = await readStoredFiles(page, namePrefix);
  for (const file of files) {
    await page.evaluate(
      ([name, text]) =>
        window.clearwayPreview.fileStore.writeText(name, text.slice(0, text.length / 2)),
      file,
    );
  }
  return files.length;
}
