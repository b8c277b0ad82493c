import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useTimeWindow } from '../../hooks/useTimeWindow';
import { useFormatters } from '../../i18n/useFormatters';
import { Icon } from '../ui/Icon';
import { LabelledValue } from '../ui/LabelledValue';
import { TimeWindowDialog } from './TimeWindowDialog';

export function TimeWindowRow(): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange, formatTimeZone } = useFormatters();
  const { startMs, endMs } = useTimeWindow();
  const nowMs = useCurrentMinuteMs();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsDialogOpen(true)}
        className="min-h-11 flex-row items-center gap-1 active:opacity-70"
      >
        <View className="flex-1">
          <LabelledValue
            label={`${t('check.time.when')} · ${formatTimeZone(startMs)}`}
            value={formatTimeRange(startMs, endMs, nowMs)}
          />
        </View>
        <Icon name="chevron-down" color="accent" sizePx={16} />
      </Pressable>
      {isDialogOpen && <TimeWindowDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
