import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRequiredCertificate } from '../../domain/drones/certificate';
import { getDistanceRule } from '../../domain/drones/distanceRule';
import {
  type DroneSpecification,
  findExceededMassLimitG,
  getSubcategory,
} from '../../domain/drones/subcategory';
import { Banner } from '../ui/Banner';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StatusCard } from '../ui/StatusCard';

interface ClassRulesProps {
  specification: DroneSpecification;
  massText: string;
}

/** The subcategory, the distance from people and the certificate for a class mark and a mass. */
export function ClassRules({ specification, massText }: ClassRulesProps): ReactElement {
  const { t } = useTranslation();
  const { classMark } = specification;
  const subcategory = getSubcategory(specification);
  const classText = classMark === 'none' ? t('drones.classMarks.none') : classMark;

  return (
    <>
      {findExceededMassLimitG(specification) !== null && (
        <Banner
          severity="warning"
          icon="warning"
          title={t('drones.massConflict.title', { classMark })}
          message={t('rules.massConflict')}
        />
      )}
      <StatusCard
        tone={subcategory === 'specific' ? 'approvalRequired' : 'accent'}
        icon="shield-checkmark"
        title={t(`drones.subcategories.${subcategory}.title`)}
        message={`${classText} · ${massText}`}
      />
      <ListGroup>
        <ListRow
          icon="people"
          title={t('rules.distance')}
          subtitle={t(`drones.distanceRules.${getDistanceRule(specification)}`)}
        />
        <ListRow
          icon="ribbon"
          {...t(`rules.certificates.${getRequiredCertificate(specification)}`, {
            returnObjects: true,
          })}
        />
      </ListGroup>
    </>
  );
}
