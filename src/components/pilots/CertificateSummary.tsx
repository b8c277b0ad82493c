import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import type { Pilot } from '../../types/api';
import { ExpiryBadge } from '../documents/ExpiryBadge';
import { Text } from '../ui/Text';

type Certificate = Pick<Pilot, 'certNo' | 'certExpires' | 'certStatus' | 'certDaysUntilExpiry'>;

/** The number and expiry of a pilot's competency certificate. */
export function CertificateSummary({ pilot }: { pilot: Certificate }): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const { certNo, certExpires, certStatus, certDaysUntilExpiry } = pilot;

  function getExpiryText(): string {
    if (certExpires === null)
      return t(certNo ? 'pilots.certificate.noExpiry' : 'pilots.certificate.required');
    const date = formatCalendarDate(certExpires);
    return t(
      certStatus === 'expired' ? 'pilots.certificate.expired' : 'pilots.certificate.expires',
      { date },
    );
  }

  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <View className="max-w-full gap-0.5">
        {certNo ? (
          <Text variant="dataValue">{certNo}</Text>
        ) : (
          <Text variant="control">
            {t(certExpires ? 'pilots.certificate.noNumber' : 'pilots.certificate.missing')}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {getExpiryText()}
        </Text>
      </View>
      {certStatus && <ExpiryBadge status={certStatus} daysUntilExpiry={certDaysUntilExpiry} />}
    </View>
  );
}
