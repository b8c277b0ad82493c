import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuickCheck } from '../../hooks/useQuickCheck';
import { AreaTools } from '../check/AreaTools';
import { QuickCheckContent } from '../check/QuickCheckContent';
import { Button } from '../ui/Button';
import { MapSheetFrame } from './MapSheetFrame';

interface QuickCheckSheetProps {
  quickCheck: QuickCheck;
  onPlanFlight: () => void;
}

export function QuickCheckSheet({ quickCheck, onPlanFlight }: QuickCheckSheetProps): ReactElement {
  const { t } = useTranslation();
  const verdict = quickCheck.result?.verdict ?? null;
  const isBlocked = verdict === null || verdict === 'prohibited';

  return (
    <MapSheetFrame
      tools={<AreaTools areaDraft={quickCheck.areaDraft} />}
      footer={
        <Button
          icon="paper-plane"
          label={t('check.planFlight')}
          isDisabled={isBlocked}
          onPress={onPlanFlight}
        />
      }
    >
      <QuickCheckContent quickCheck={quickCheck} />
    </MapSheetFrame>
  );
}
