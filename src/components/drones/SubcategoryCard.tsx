import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDistanceRule } from '../../domain/drones/distanceRule';
import {
  type DroneSpecification,
  findExceededMassLimitG,
  getSubcategory,
} from '../../domain/drones/subcategory';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';
import { TintedCard } from '../ui/TintedCard';
import { useMassFormatter } from './useMassFormatter';

/** What a class mark and a mass allow, with a warning when they contradict each other. */
export function SubcategoryCard({ classMark, massG }: DroneSpecification): ReactElement {
  const { t } = useTranslation();
  const formatMass = useMassFormatter();
  const subcategory = getSubcategory({ classMark, massG });
  const distanceRule = getDistanceRule({ classMark, massG });
  const exceededLimitG = findExceededMassLimitG({ classMark, massG });
  const tone = subcategory === 'specific' ? 'approvalRequired' : 'accent';

  return (
    <>
      {exceededLimitG !== null && (
        <Banner
          severity="warning"
          icon="warning"
          title={t('drones.massConflict.title', { classMark })}
          message={t('drones.massConflict.message', {
            context: classMark === 'C1' ? classMark : undefined,
            classMark,
            limit: formatMass(exceededLimitG),
          })}
        />
      )}
      <TintedCard tone={tone} accessible aria-live="polite" className="gap-1 p-3.5">
        <Text variant="dataStrong" color={tone}>
          {classMark === 'none' ? t('drones.classMarks.none') : classMark} · {formatMass(massG)}
        </Text>
        <Text variant="cardTitle">{t(`drones.subcategories.${subcategory}.title`)}</Text>
        <Text variant="caption">{t(`drones.distanceRules.${distanceRule}`)}</Text>
      </TintedCard>
    </>
  );
}
