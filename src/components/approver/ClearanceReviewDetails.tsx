import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { ClearanceStatus, PlanReview } from '../../types/api';
import { PlanRequirements } from '../plans/PlanRequirements';
import { PlanStatusNotice } from '../plans/PlanStatusNotice';
import { PlanZones } from '../plans/PlanZones';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { TintedCard } from '../ui/TintedCard';
import { ClearanceOutcome } from './ClearanceOutcome';
import { ClearanceRequestRow } from './ClearanceRequestRow';
import { OverlappingPlans } from './OverlappingPlans';
import { OwnOperatorNotice } from './OwnOperatorNotice';
import { ReportedPositionCard } from './ReportedPositionCard';
import { ReviewContact } from './ReviewContact';
import { ReviewMessages } from './ReviewMessages';

interface ClearanceReviewDetailsProps {
  review: PlanReview;
  status: ClearanceStatus | 'none';
}

export function ClearanceReviewDetails({
  review,
  status,
}: ClearanceReviewDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { plan } = review;

  return (
    <>
      {status === 'pending' ? (
        <TintedCard tone="approvalRequired">
          <ClearanceRequestRow plan={plan} />
        </TintedCard>
      ) : (
        <ClearanceOutcome status={status} reason={plan.clearance?.reason} />
      )}
      {review.isOwnOperator && <OwnOperatorNotice />}
      {plan.clearance && <ReportedPositionCard review={review} clearance={plan.clearance} />}
      {plan.atsCoordination && <PlanRequirements plan={plan} />}
      <PlanStatusNotice plan={plan} />
      <OverlappingPlans plans={review.overlappingPlans} />
      <ReviewMessages plan={plan} />
      <ReviewContact title={t('approver.planReview.pilot')} contact={review.pilot} />
      <PlanZones plan={plan} />
      <ListGroup>
        <ListRow
          icon="paper-plane"
          title={t('approver.clearance.openPlan')}
          onPress={() => navigation.navigate('PlanReview', { planId: plan.id })}
        />
      </ListGroup>
    </>
  );
}
