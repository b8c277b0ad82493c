import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useZoneImpactQuery } from '../../hooks/temporaryZoneQueries';
import type { TemporaryZoneRequest } from '../../types/api';
import { SubmitBar } from '../form/SubmitBar';
import { QueryContent } from '../query/QueryContent';
import { Dialog } from '../ui/Dialog';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ListSkeleton } from '../ui/ListSkeleton';
import { ZoneSummary } from './ZoneSummary';

interface PublishZoneDialogProps {
  request: TemporaryZoneRequest;
  mutation: { error: Error | null; isPending: boolean };
  onConfirm: () => void;
  onClose: () => void;
}

/** Offers to publish `request` once its effect on plans and flights is on screen. */
export function PublishZoneDialog({
  request,
  mutation,
  onConfirm,
  onClose,
}: PublishZoneDialogProps): ReactElement {
  const { t } = useTranslation();
  const impactQuery = useZoneImpactQuery(request);
  const planOutcome = request.restriction === 'prohibited' ? 'rejection' : 'review';

  return (
    <Dialog
      title={t('temporaryZones.publish.title')}
      footer={
        impactQuery.data && (
          <SubmitBar
            label={t('temporaryZones.publish.confirmLabel')}
            icon="megaphone"
            mutation={mutation}
            onSubmit={onConfirm}
          />
        )
      }
      onClose={onClose}
    >
      <ZoneSummary zone={request} />
      <QueryContent query={impactQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {({ flightCount, planCount }) => (
          <ListGroup>
            <ListRow
              icon="radio"
              iconTone={flightCount > 0 ? 'prohibited' : 'textSecondary'}
              title={t('temporaryZones.impact.flights', { count: flightCount })}
              subtitle={t(`temporaryZones.impact.${flightCount > 0 ? 'landing' : 'none'}`)}
            />
            <ListRow
              icon="paper-plane"
              iconTone={planCount > 0 ? 'approvalRequired' : 'textSecondary'}
              title={t('temporaryZones.impact.plans', { count: planCount })}
              subtitle={t(`temporaryZones.impact.${planCount > 0 ? planOutcome : 'none'}`)}
            />
          </ListGroup>
        )}
      </QueryContent>
    </Dialog>
  );
}
