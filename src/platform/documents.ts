export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

/** A picker returns a private copy of the file, or null when the user cancels. */
export interface FilePicker {
  pickDocument(contentTypes: string[]): Promise<PickedFile | null>;
  pickImage(): Promise<PickedFile | null>;
  /** Decodes a picked file as UTF-8. */
  readText(file: PickedFile): Promise<string>;
  deletePickedFiles(): void;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent as the part named `file`. */
  file: PickedFile;
  fields: Record<string, string>;
  signal: AbortSignal;
  onProgress: (sentBytes: number, totalBytes: number) => void;
}

export interface FileUploader {
  /** Sends a multipart PUT. Like `fetch`, it rejects only when there is no response. */
  uploadFile(request: UploadRequest): Promise<Response>;
}

/** The message that the viewer page receives, as JSON. */
export interface ViewerFile {
  contentType: string;
  base64: string;
  name: string;
}

/** The message that the viewer page sends. */
export type ViewerStatus = 'rendered' | 'passwordRequired' | 'failed';

/** Fills its parent and writes nothing to disk. Remount it to show another file. */
export interface DocumentViewerProps {
  file: ViewerFile;
  onStatusChange: (status: ViewerStatus) => void;
}
