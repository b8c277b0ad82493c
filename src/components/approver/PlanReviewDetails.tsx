import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanReview } from '../../types/api';
import { MessagesRow } from '../messages/MessagesRow';
import { FlightSection } from '../plans/FlightSection';
import { PlanRequirements } from '../plans/PlanRequirements';
import { PlanStatusBadge } from '../plans/PlanStatusBadge';
import { PlanStatusNotice } from '../plans/PlanStatusNotice';
import { PlanSummaryCard } from '../plans/PlanSummaryCard';
import { PlanTimeline } from '../plans/PlanTimeline';
import { PlanZones } from '../plans/PlanZones';
import { NoticeCard } from '../profile/NoticeCard';
import { OperatorStatusBadge } from '../profile/OperatorStatusBadge';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { OperatorRow } from './OperatorRow';
import { ReviewContact } from './ReviewContact';
import { ReviewDocuments } from './ReviewDocuments';
import { ReviewPlanRow } from './ReviewPlanRow';

const MAP_HEIGHT_PX = 200;

export function PlanReviewDetails({ review }: { review: PlanReview }): ReactElement {
  const { t } = useTranslation();
  const { plan, operator, overlappingPlans } = review;

  return (
    <>
      <PlanSummaryCard
        plan={plan}
        otherAreas={overlappingPlans.map(({ area }) => area)}
        mapHeightPx={MAP_HEIGHT_PX}
      />
      <PlanRequirements plan={plan} />
      <PlanStatusNotice plan={plan} />
      {review.isOwnOperator && (
        <NoticeCard
          icon="lock-closed"
          tone="accent"
          {...t('approver.review.ownOperator', { returnObjects: true })}
        />
      )}
      <PlanZones plan={plan} />
      {overlappingPlans.length > 0 && (
        <Section title={t('approver.planReview.overlaps')}>
          <ListGroup>
            {overlappingPlans.map((otherPlan) => (
              <ReviewPlanRow
                key={otherPlan.id}
                plan={otherPlan}
                trailing={<PlanStatusBadge status={otherPlan.status} hasIcon={false} />}
              />
            ))}
          </ListGroup>
          <Text variant="caption" color="textSecondary">
            {t('approver.planReview.overlapsHint')}
          </Text>
        </Section>
      )}
      <FlightSection plan={plan} hasPilotRow={false} />
      <Section title={t('approver.review.title')}>
        <ListGroup>
          <OperatorRow
            operator={operator}
            trailing={<OperatorStatusBadge status={operator.status} />}
          />
          {plan.availableActions.includes('message') && <MessagesRow plan={plan} />}
        </ListGroup>
      </Section>
      <ReviewContact title={t('approver.planReview.pilot')} contact={review.pilot} />
      <ReviewDocuments documents={review.documents} />
      <Section title={t('plans.timeline')}>
        <PlanTimeline plan={plan} />
      </Section>
    </>
  );
}
