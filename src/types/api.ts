import type { CheckRequest } from './api.generated';

export type * from './api.generated';

export type Area = CheckRequest['area'];
