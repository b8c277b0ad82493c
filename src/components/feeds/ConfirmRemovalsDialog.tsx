import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { getErrorMessage } from '../../services/api/errorMessage';
import type { HeldZone, Restriction } from '../../types/api';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { LabelledValue } from '../ui/LabelledValue';

const RESTRICTIONS: Restriction[] = ['prohibited', 'approvalRequired', 'conditional', 'info'];

interface ConfirmRemovalsDialogProps {
  zones: HeldZone[];
  mutation: { error: Error | null; isPending: boolean };
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmRemovalsDialog({
  zones,
  mutation,
  onConfirm,
  onCancel,
}: ConfirmRemovalsDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const totals = RESTRICTIONS.map((restriction) => ({
    restriction,
    zoneCount: zones.filter((zone) => zone.restriction === restriction).length,
  })).filter(({ zoneCount }) => zoneCount > 0);

  return (
    <ConfirmDialog
      title={t('feeds.confirm.title', { count: zones.length })}
      message={t('feeds.confirm.message', { count: zones.length })}
      confirmLabel={t('feeds.confirm.label')}
      isLoading={mutation.isPending}
      errorMessage={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <Card className="gap-2 px-3.5 py-3">
        {totals.map(({ restriction, zoneCount }) => (
          <LabelledValue
            key={restriction}
            label={t(`zone.restrictions.${restriction}`)}
            value={formatNumber(zoneCount)}
          />
        ))}
      </Card>
    </ConfirmDialog>
  );
}
