import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { PlanReview } from '../../types/api';
import { MessagesRow } from '../messages/MessagesRow';
import { FlightSection } from '../plans/FlightSection';
import { PlanRequirements } from '../plans/PlanRequirements';
import { PlanStatusNotice } from '../plans/PlanStatusNotice';
import { PlanSummaryCard } from '../plans/PlanSummaryCard';
import { PlanTimeline } from '../plans/PlanTimeline';
import { PlanZones } from '../plans/PlanZones';
import { OperatorStatusBadge } from '../profile/OperatorStatusBadge';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { TintedCard } from '../ui/TintedCard';
import { ClearanceRequestRow } from './ClearanceRequestRow';
import { OperatorRow } from './OperatorRow';
import { OverlappingPlans } from './OverlappingPlans';
import { OwnOperatorNotice } from './OwnOperatorNotice';
import { ReviewContact } from './ReviewContact';
import { ReviewDocuments } from './ReviewDocuments';
import { ReviewMessages } from './ReviewMessages';

const MAP_HEIGHT_PX = 200;

export function PlanReviewDetails({ review }: { review: PlanReview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { plan, operator, overlappingPlans } = review;

  return (
    <>
      {plan.clearance?.status === 'pending' && (
        <TintedCard tone="approvalRequired">
          <ClearanceRequestRow plan={plan} />
          <Button
            label={t('approver.clearance.review')}
            onPress={() =>
              navigation.navigate('ClearanceReview', { planId: plan.id }, { pop: true })
            }
            className="mx-3.5 mb-3.5"
          />
        </TintedCard>
      )}
      <PlanSummaryCard
        plan={plan}
        otherAreas={overlappingPlans.map(({ area }) => area)}
        mapHeightPx={MAP_HEIGHT_PX}
      />
      <PlanRequirements plan={plan} />
      <PlanStatusNotice plan={plan} />
      {review.isOwnOperator && <OwnOperatorNotice />}
      {plan.lastMessage && <ReviewMessages plan={plan} />}
      <PlanZones plan={plan} />
      <OverlappingPlans plans={overlappingPlans} />
      <FlightSection plan={plan} hasPilotRow={false} />
      <Section title={t('approver.review.title')}>
        <ListGroup>
          <OperatorRow
            operator={operator}
            badge={<OperatorStatusBadge status={operator.status} />}
          />
          {!plan.lastMessage && plan.availableActions.includes('message') && (
            <MessagesRow plan={plan} />
          )}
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
