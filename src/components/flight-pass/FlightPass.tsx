import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CachedPlan } from '../../domain/plans/cachedPlan';
import { AreaMap } from '../plans/AreaMap';
import { PlanNoticeCard } from '../plans/PlanNoticeCard';
import { Card } from '../ui/Card';
import { PassSectionCard } from './PassSectionCard';
import { PassStatusCard } from './PassStatusCard';
import { usePassContent } from './usePassContent';

const MAP_HEIGHT_PX = 180;

export function FlightPass({ plan }: { plan: CachedPlan }): ReactElement {
  const { t } = useTranslation();
  const pass = usePassContent(plan);

  return (
    <>
      <PassStatusCard plan={plan} pass={pass} />
      <PlanNoticeCard
        tone="approvalRequired"
        title={t('plans.notices.conditions')}
        text={pass.conditions}
      />
      {pass.sections.map((section) => (
        <PassSectionCard key={section.title} {...section} />
      ))}
      <Card>
        <AreaMap
          area={plan.area}
          maxHeightM={plan.maxHeightM}
          startMs={Date.parse(plan.start)}
          endMs={Date.parse(plan.end)}
          heightPx={MAP_HEIGHT_PX}
        />
      </Card>
    </>
  );
}
