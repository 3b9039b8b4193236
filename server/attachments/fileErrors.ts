import { FILE_ERROR_MESSAGES, type FileErrorCode } from '@watchlamp/contract/attachmentFiles';
import { RequestError } from '../http/requestError';

const STATUS_BY_CODE: Record<FileErrorCode, number> = {
  file_empty: 400,
  file_too_large: 413,
  unsupported_file_type: 415,
};

export function createFileError(code: FileErrorCode): RequestError {
  return new RequestError(STATUS_BY_CODE[code], code, FILE_ERROR_MESSAGES[code]);
}
