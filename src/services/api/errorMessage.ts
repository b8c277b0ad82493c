import { onlineManager } from '@tanstack/react-query';

import { i18n } from '../../i18n';
import { ApiError } from './ApiError';

/** Says in the user's words why a request failed. */
export function getErrorMessage(error: unknown): string {
  const code = error instanceof ApiError ? error.code : 'internalError';
  if (code === 'network' && !onlineManager.isOnline()) return i18n.t('errors.offline');
  // A newer server can send a code that this version of the app has no text for.
  return i18n.t([`errors.codes.${code}`, 'errors.codes.internalError']);
}
