import { FIELD_LIMITS } from '../../constants/fieldLimits.generated';
import type { DocumentContentType, ErrorCode } from '../../types/api';
import { hasErrorCode } from '../api/ApiError';

/** Filters the picker. The server decides a file's type from its content. */
export const ACCEPTED_CONTENT_TYPES: DocumentContentType[] = [
  'application/pdf',
  'image/jpeg',
  'image/png',
];

export const MAX_FILE_SIZE_BYTES = FIELD_LIMITS.DocumentRequest.file.maxLength;

const FILE_ERROR_CODES = [
  'fileEmpty',
  'fileTooLarge',
  'unsupportedFileType',
] as const satisfies ErrorCode[];

export function findFileSizeError(sizeBytes: number): 'fileEmpty' | 'fileTooLarge' | undefined {
  if (sizeBytes === 0) return 'fileEmpty';
  return sizeBytes > MAX_FILE_SIZE_BYTES ? 'fileTooLarge' : undefined;
}

export function isFileError(error: unknown): boolean {
  return FILE_ERROR_CODES.some((code) => hasErrorCode(error, code));
}
