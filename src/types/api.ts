export type * from './api.generated';
