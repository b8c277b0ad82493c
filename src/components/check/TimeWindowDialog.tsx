import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listStartPresets } from '../../domain/flight/startPresets';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useTimeWindow } from '../../hooks/useTimeWindow';
import { setTimeSelection } from '../../store/flightStore';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { TimeWindowFields } from './TimeWindowFields';

export function TimeWindowDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const timeWindow = useTimeWindow();
  const nowMs = useCurrentMinuteMs();
  const presets = listStartPresets(nowMs).map(({ name, timeMs }) => ({
    label: t(`check.time.presets.${name}`),
    timeMs,
  }));

  return (
    <Dialog
      title={t('check.time.title')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <TimeWindowFields value={timeWindow} presets={presets} onChange={setTimeSelection} />
    </Dialog>
  );
}
