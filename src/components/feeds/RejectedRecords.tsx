import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FeedReport, RejectedFeedRecord } from '../../types/api';
import { Text } from '../ui/Text';
import { Disclosure } from './Disclosure';
import { TechnicalDetails } from './TechnicalDetails';

function getOutcome(record: RejectedFeedRecord): 'kept' | 'expired' | 'missing' {
  if (record.isPreviousVersionKept) return 'kept';
  return record.isExpired ? 'expired' : 'missing';
}

function getRecordName({ recordIndex, sourceId }: RejectedFeedRecord, t: TFunction): string {
  const recordLabel = t('feeds.rejected.record', { number: recordIndex + 1 });
  return [sourceId, recordLabel].filter(Boolean).join(' · ');
}

function RejectedRecordRow({ record }: { record: RejectedFeedRecord }): ReactElement {
  const { t } = useTranslation();
  const outcome = getOutcome(record);

  return (
    <View className="gap-1">
      <Text selectable variant="control">
        {getRecordName(record, t)}
      </Text>
      <Text variant="caption" color={outcome === 'missing' ? 'prohibitedLight' : 'textSecondary'}>
        {t(`feeds.rejected.outcomes.${outcome}`)}
      </Text>
    </View>
  );
}

export function RejectedRecords({ feed }: { feed: FeedReport }): ReactElement {
  const { t } = useTranslation();
  const { rejectedRecordCount, rejectedRecords } = feed;

  return (
    <Disclosure
      title={t('feeds.rejected.title', { count: rejectedRecordCount })}
      subtitle={t('feeds.rejected.subtitle')}
    >
      {rejectedRecords.map((record, index) => (
        <RejectedRecordRow key={index} record={record} />
      ))}
      {rejectedRecords.length < rejectedRecordCount && (
        <Text variant="caption" color="textSecondary">
          {t('feeds.rejected.truncated', {
            listedCount: rejectedRecords.length,
            totalCount: rejectedRecordCount,
          })}
        </Text>
      )}
      <TechnicalDetails
        lines={rejectedRecords.map((record) => `${getRecordName(record, t)}: ${record.reason}`)}
      />
    </Disclosure>
  );
}
