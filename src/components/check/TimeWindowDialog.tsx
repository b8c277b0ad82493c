import { addDays, addHours, setHours, startOfDay } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useTimeWindow } from '../../hooks/useTimeWindow';
import { setTimeSelection } from '../../store/flightStore';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { TimeWindowFields } from './TimeWindowFields';

const MORNING_HOUR = 9;

export function TimeWindowDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const timeWindow = useTimeWindow();
  const nowMs = useCurrentMinuteMs();
  const presets = [
    { label: t('common.now'), timeMs: nowMs },
    { label: t('check.time.inTwoHours'), timeMs: addHours(nowMs, 2).getTime() },
    {
      label: t('common.tomorrow'),
      timeMs: setHours(startOfDay(addDays(nowMs, 1)), MORNING_HOUR).getTime(),
    },
  ];

  return (
    <Dialog title={t('check.time.title')} onClose={onClose}>
      <TimeWindowFields value={timeWindow} presets={presets} onChange={setTimeSelection} />
      <Button label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}
