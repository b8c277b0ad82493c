import type { TFunction } from 'i18next';

import type { PlanRequest } from '../../types/api';

/** A draft can be saved without a purpose. */
export function getPlanTitle({ purpose }: Pick<PlanRequest, 'purpose'>, t: TFunction): string {
  return purpose || t('plans.untitled');
}
