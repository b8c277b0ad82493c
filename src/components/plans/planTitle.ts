import type { TFunction } from 'i18next';

import type { Plan } from '../../types/api';

/** A draft can be saved without a purpose. */
export function getPlanTitle({ purpose }: Pick<Plan, 'purpose'>, t: TFunction): string {
  return purpose || t('plans.untitled');
}
