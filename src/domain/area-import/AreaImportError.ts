import type { PolygonError } from '../geometry/polygonValidation';

export type AreaImportErrorCode =
  | PolygonError
  | 'holeOutsideOutline'
  | 'unreadableFile'
  | 'fileTooLarge'
  | 'compressedFile'
  | 'unsupportedFormat'
  | 'malformedFile'
  | 'projectedCoordinates'
  | 'unsupportedCrs'
  | 'noPolygon'
  | 'tooManyShapes';

export class AreaImportError extends Error {
  readonly code: AreaImportErrorCode;

  constructor(code: AreaImportErrorCode, message: string) {
    super(message);
    this.name = 'AreaImportError';
    this.code = code;
  }
}

/** Any other error is a failure of the file picker or the file system. */
export function getImportErrorCode(error: unknown): AreaImportErrorCode {
  return error instanceof AreaImportError ? error.code : 'unreadableFile';
}
