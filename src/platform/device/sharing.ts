import { Directory, File, Paths } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { ExportFile, SharingGateway } from '../sharing';

/** A4 landscape in points. iOS takes its margins from here, and Android from the `@page` rule. */
const PRINT_OPTIONS: FilePrintOptions = {
  width: 842,
  height: 595,
  margins: { top: 36, right: 36, bottom: 36, left: 36 },
  // Android's web view would otherwise apply the system's font scale.
  textZoom: 100,
};

const SHARING_OPTIONS: Record<ExportFile['format'], SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function prepareDestination(fileName: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

function deleteExportFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export function createSharingGateway(): SharingGateway {
  // Deletes the last export of the previous launch.
  deleteExportFiles();

  return {
    async createCsvFile(baseName, bytes) {
      const file = prepareDestination(`${baseName}.csv`);
      file.write(bytes);
      return { uri: file.uri, name: file.name, format: 'csv' };
    },
    async createPdfFile(baseName, html) {
      const { uri } = await printToFileAsync({ ...PRINT_OPTIONS, html });
      const file = prepareDestination(`${baseName}.pdf`);
      await new File(uri).move(file, { overwrite: true });
      return { uri: file.uri, name: file.name, format: 'pdf' };
    },
    shareFile: ({ uri, name, format }) =>
      shareAsync(uri, { ...SHARING_OPTIONS[format], dialogTitle: name }),
    deleteExportFiles,
  };
}
