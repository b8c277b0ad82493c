import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const PREVIEW_ROOT = path.join(REPOSITORY_ROOT, 'dev/preview');
export const PHONE_ROOT = path.join(REPOSITORY_ROOT, 'dev/phone');
