import type { Page } from '@playwright/test';

/** Cuts each of the preview's files under `namePrefix` in half, and returns their count. */
export function truncateStoredFiles(page: Page, namePrefix: string): Promise<number> {
  return page.evaluate(async (prefix) => {
    function getResult<Result>(request: IDBRequest<Result>): Promise<Result> {
      return new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    }

    const database = await getResult(indexedDB.open('clearway-preview'));
    const transaction = database.transaction('files', 'readwrite');
    const files = transaction.objectStore('files');
    const fileNames = await getResult(
      files.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`)),
    );
    for (const fileName of fileNames) {
      const text: string = await getResult(files.get(fileName));
      files.put(text.slice(0, text.length / 2), fileName);
    }
    await new Promise((resolve) => transaction.addEventListener('complete', resolve));
    return fileNames.length;
  }, namePrefix);
}
