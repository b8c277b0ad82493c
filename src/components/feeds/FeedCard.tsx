import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useFormatters } from '../../i18n/useFormatters';
import type { FeedReport } from '../../types/api';
import { Card } from '../ui/Card';
import { DataStrip } from '../ui/DataStrip';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { FeedStatusBadge } from './FeedStatusBadge';
import { RejectedRecords } from './RejectedRecords';
import { TechnicalDetails } from './TechnicalDetails';

const FORMAT_NAMES: Record<string, string> = { ed269: 'ED-269', ed318: 'ED-318', notam: 'ICAO' };

function describeStatus({ status, alerts, lastSuccessAt }: FeedReport, t: TFunction): string {
  const causes = alerts.map((alert) => t(`feeds.alerts.${alert}`));
  // A feed that has never loaded disables the checks, whether or not an attempt has failed.
  const summary = t(`feeds.summaries.${lastSuccessAt === null ? 'pending' : status}`);
  return [summary, ...causes].join(' ');
}

export function FeedCard({ feed }: { feed: FeedReport }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant, formatNumber } = useFormatters();
  const nowMs = useCurrentMinuteMs();
  const { id, format, lastError } = feed;

  function formatTimestamp(timestamp: string | null): string {
    return timestamp === null ? t('feeds.never') : formatInstant(Date.parse(timestamp), nowMs);
  }

  return (
    <Card role="group" aria-label={id}>
      <View className="gap-1 p-3.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label" color="accent">
            {FORMAT_NAMES[format] ?? format}
          </Text>
          <FeedStatusBadge status={feed.status} />
        </View>
        <Text role="heading" variant="cardTitle">
          {t(format === 'notam' ? 'feeds.kinds.notam' : 'feeds.kinds.geozone')}
        </Text>
        <Text variant="caption" color="textTertiary" className="mb-1">
          {t('feeds.name', { feedId: id })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeStatus(feed, t)}
        </Text>
      </View>
      <DataStrip
        cells={[
          { label: t('feeds.lastSuccess'), value: formatTimestamp(feed.lastSuccessAt) },
          { label: t('feeds.zones'), value: formatNumber(feed.zoneCount) },
        ]}
      />
      {lastError && (
        <View className="border-t border-border">
          <ListRow
            title={t('feeds.lastError', { time: formatTimestamp(feed.lastAttemptAt) })}
            subtitle={t(`feeds.failures.${lastError.code}`)}
          >
            <TechnicalDetails lines={[lastError.detail]} />
          </ListRow>
        </View>
      )}
      {feed.rejectedRecordCount > 0 && <RejectedRecords feed={feed} />}
    </Card>
  );
}
