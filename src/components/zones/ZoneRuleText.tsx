import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getZoneText } from '../../domain/zones/zoneText';
import { useCurrentLanguage } from '../../i18n/useCurrentLanguage';
import type { Zone } from '../../types/api';
import { Text } from '../ui/Text';

/** Item E can fill several screens, and `NotamTextCard` shows all of it. */
const MAX_NOTAM_LINE_COUNT = 3;

export function ZoneRuleText({ zone }: { zone: Zone }): ReactElement {
  const { t } = useTranslation();
  const { ruleText } = getZoneText(zone, useCurrentLanguage());

  return (
    <Text
      selectable
      color="textSecondary"
      numberOfLines={zone.notam ? MAX_NOTAM_LINE_COUNT : undefined}
    >
      {ruleText || t(`zone.defaultRuleTexts.${zone.restriction}`)}
    </Text>
  );
}
