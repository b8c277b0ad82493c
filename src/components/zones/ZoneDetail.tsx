import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ZoneMatch } from '../../domain/airspace/check';
import type { Restriction } from '../../types/api';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/tones';
import { ApproximateOutlineBadge } from './ApproximateOutlineBadge';
import { NotamNotes } from './NotamNotes';
import { NotamTextCard } from './NotamTextCard';
import { RequirementBadges } from './RequirementBadges';
import { useZoneNameFormatter } from './useZoneNameFormatter';
import { ZoneActivityCard } from './ZoneActivityCard';
import { ZoneContactCard } from './ZoneContactCard';
import { ZoneHeightCard } from './ZoneHeightCard';
import { ZoneRuleText } from './ZoneRuleText';

const RESTRICTION_STYLES: Record<Restriction, { tone: Tone; icon: IconName }> = {
  prohibited: { tone: 'prohibited', icon: 'ban' },
  approvalRequired: { tone: 'approvalRequired', icon: 'hand-left' },
  conditional: { tone: 'approvalRequired', icon: 'hand-left' },
  info: { tone: 'notice', icon: 'information-circle' },
};

export function ZoneDetail({ match }: { match: ZoneMatch }): ReactElement {
  const { t } = useTranslation();
  const formatZoneName = useZoneNameFormatter();
  const { zone } = match;
  const { notam } = zone;

  return (
    <>
      <View className="gap-1.5">
        <View className="flex-row flex-wrap gap-1.5">
          <Badge
            {...RESTRICTION_STYLES[zone.restriction]}
            label={t(`zone.restrictions.${zone.restriction}`)}
          />
          <Badge
            label={
              notam
                ? t('zone.notam.number', { number: notam.number })
                : t(`zone.kinds.${zone.kind}`)
            }
          />
          {notam?.isApproximate && <ApproximateOutlineBadge />}
        </View>
        <Text role="heading" variant="sheetTitle">
          {formatZoneName(zone)}
        </Text>
        <ZoneRuleText zone={zone} />
      </View>
      {(zone.atsCoordination || zone.heliportClearance) && (
        <View className="flex-row flex-wrap gap-1.5">
          <RequirementBadges
            atsCoordination={zone.atsCoordination}
            needsClearance={zone.heliportClearance}
          />
        </View>
      )}
      {notam && <NotamNotes notam={notam} />}
      <ZoneHeightCard match={match} />
      <ZoneActivityCard zone={zone} />
      {zone.contacts.map((contact, index) => (
        <ZoneContactCard key={index} contact={contact} />
      ))}
      {notam ? (
        <NotamTextCard notam={notam} />
      ) : (
        <Text selectable variant="data" color="textTertiary" className="text-center">
          {t('zone.reference', { sourceId: zone.sourceId })}
        </Text>
      )}
    </>
  );
}
