import type { ExportFile, SharingGateway } from '../../src/platform/sharing';

type FileContent = Uint8Array | string;

export interface FakeSharing {
  gateway: SharingGateway;
  /** The content of each file that has not been deleted. A PDF's content is its HTML. */
  contentsByUri: Map<string, FileContent>;
  sharedFiles: { name: string; content: FileContent | undefined }[];
}

export function createFakeSharing(): FakeSharing {
  const contentsByUri = new Map<string, FileContent>();
  const sharedFiles: FakeSharing['sharedFiles'] = [];

  function createFile(
    baseName: string,
    format: ExportFile['format'],
    content: FileContent,
  ): ExportFile {
    const name = `${baseName}.${format}`;
    const uri = `memory:${name}`;
    contentsByUri.set(uri, content);
    return { uri, name, format };
  }

  return {
    contentsByUri,
    sharedFiles,
    gateway: {
      createCsvFile: async (baseName, bytes) => createFile(baseName, 'csv', bytes),
      createPdfFile: async (baseName, html) => createFile(baseName, 'pdf', html),
      async shareFile({ uri, name }) {
        sharedFiles.push({ name, content: contentsByUri.get(uri) });
      },
      deleteExportFiles: () => contentsByUri.clear(),
    },
  };
}
