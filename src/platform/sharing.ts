export interface ExportFile {
  uri: string;
  name: string;
  format: 'csv' | 'pdf';
}

/** Temporary files for the system's share sheet. `baseName` has no extension. */
export interface SharingGateway {
  createCsvFile(baseName: string, bytes: Uint8Array<ArrayBuffer>): Promise<ExportFile>;
  createPdfFile(baseName: string, html: string): Promise<ExportFile>;
  /** Resolves when the sheet closes, whether or not the user chose a destination. */
  shareFile(file: ExportFile): Promise<void>;
  /** Separate from `shareFile`: on Android the receiving app can still be reading by then. */
  deleteExportFiles(): void;
}
