import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getZoneText } from '../../domain/zones/zoneText';
import { useCurrentLanguage } from '../../i18n/useCurrentLanguage';
import { useFormatters } from '../../i18n/useFormatters';
import type { Zone } from '../../types/api';
import { LabelledValue } from '../ui/LabelledValue';
import { Text } from '../ui/Text';
import { PublishedText } from './PublishedText';

interface ZoneValidityProps {
  zone: Zone;
  /** The time whose time zone is named. */
  atMs: number;
  nowMs: number;
}

/** The published times. Renders nothing for a zone that has none. */
export function ZoneValidity({ zone, atMs, nowMs }: ZoneValidityProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatInstant, formatTimeZone } = useFormatters();
  const { schedule } = getZoneText(zone, useCurrentLanguage());
  const { notam, validFrom, validTo } = zone;
  const rows = [
    { label: t('zone.activity.validFrom'), time: validFrom },
    { label: t('zone.activity.validTo'), time: validTo },
    { label: t('zone.notam.estimatedEnd'), time: notam?.estimatedEnd },
  ].flatMap(({ label, time }) =>
    time ? { label, value: formatInstant(Date.parse(time), nowMs) } : [],
  );
  const notes = [
    notam?.isEndEstimated && t('zone.notam.untilWithdrawn'),
    t('zone.activity.timeZone', { timeZone: formatTimeZone(atMs) }),
  ].filter(Boolean);

  if (rows.length === 0 && !schedule) return null;
  return (
    <View className="gap-2.5 border-t border-border pt-2.5">
      <View className="gap-1">
        {rows.map((row) => (
          <LabelledValue key={row.label} {...row} />
        ))}
        <Text variant="caption" color="textSecondary">
          {notes.join(' ')}
        </Text>
      </View>
      {schedule ? (
        <PublishedText
          label={notam ? t('zone.notam.schedule') : t('zone.activity.schedule')}
          text={schedule}
        />
      ) : null}
      {notam?.isScheduleUnderstood === false && (
        <Text variant="caption" color="approvalRequired">
          {t('zone.notam.scheduleNotUnderstood')}
        </Text>
      )}
    </View>
  );
}
