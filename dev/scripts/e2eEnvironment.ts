import { formatLoopbackUrl, getPort } from './ports';

export const E2E_API_PORT = getPort('CLEARWAY_E2E_API_PORT');
export const E2E_API_URL = formatLoopbackUrl(E2E_API_PORT);

export const E2E_PREVIEW_PORT = getPort('CLEARWAY_E2E_PREVIEW_PORT');
export const E2E_PREVIEW_URL = formatLoopbackUrl(E2E_PREVIEW_PORT);

/** Part of the run's database and directory names, so that runs on different ports share none. */
export const E2E_RUN_NAME = `e2e_${E2E_API_PORT}`;
export const E2E_DATABASE_NAME = `clearway_${E2E_RUN_NAME}`;
