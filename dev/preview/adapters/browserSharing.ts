import type { SharingGateway } from '../../../src/platform/sharing';

const objectUrls: string[] = [];

function createObjectUrl(content: BlobPart, type: string): string {
  const url = URL.createObjectURL(new Blob([content], { type }));
  objectUrls.push(url);
  return url;
}

/** Downloads each file. A page cannot print to a file, so a PDF is downloaded as its HTML. */
export const browserSharing: SharingGateway = {
  createCsvFile: async (baseName, bytes) => ({
    uri: createObjectUrl(bytes, 'text/csv'),
    name: `${baseName}.csv`,
    format: 'csv',
  }),
  createPdfFile: async (baseName, html) => ({
    uri: createObjectUrl(html, 'text/html'),
    name: `${baseName}.html`,
    format: 'pdf',
  }),
  async shareFile({ uri, name }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = name;
    link.click();
  },
  deleteExportFiles() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },
};
