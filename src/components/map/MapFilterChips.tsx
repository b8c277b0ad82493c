import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_HEIGHT_M } from '../../constants/limits';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useTimeWindow } from '../../hooks/useTimeWindow';
import { useFormatters } from '../../i18n/useFormatters';
import { setMaxHeight, useFlightStore } from '../../store/flightStore';
import { HeightSlider } from '../check/HeightSlider';
import { TimeWindowDialog } from '../check/TimeWindowDialog';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

export function MapFilterChips(): ReactElement {
  const { t } = useTranslation();
  const { formatHeight, formatInstant } = useFormatters();
  const maxHeightM = useFlightStore((state) => state.maxHeightM);
  const { startMs } = useTimeWindow();
  const nowMs = useCurrentMinuteMs();
  const [openDialog, setOpenDialog] = useState<'time' | 'height' | null>(null);
  const time = startMs === nowMs ? t('common.now') : formatInstant(startMs, nowMs);
  const height = formatHeight(maxHeightM);

  function closeDialog(): void {
    setOpenDialog(null);
  }

  return (
    <>
      <Chip
        icon="time-outline"
        label={startMs === nowMs ? t('common.nowShort') : time}
        accessibilityLabel={t('map.filters.time', { time })}
        isHighlighted={startMs !== nowMs}
        onPress={() => setOpenDialog('time')}
      />
      <Chip
        icon="swap-vertical"
        label={height}
        accessibilityLabel={t('map.filters.height', { height })}
        isHighlighted={maxHeightM !== MAX_HEIGHT_M}
        onPress={() => setOpenDialog('height')}
      />
      {openDialog === 'time' && <TimeWindowDialog onClose={closeDialog} />}
      {openDialog === 'height' && (
        <Dialog
          title={t('map.filters.heightTitle')}
          footer={<Button label={t('common.done')} onPress={closeDialog} />}
          onClose={closeDialog}
        >
          <Text color="textSecondary">{t('map.filters.heightHint')}</Text>
          <HeightSlider heightM={maxHeightM} onChange={setMaxHeight} />
        </Dialog>
      )}
    </>
  );
}
