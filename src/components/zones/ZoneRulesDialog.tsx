import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Zone } from '../../types/api';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { ZoneContactCard } from './ZoneContactCard';

/** A zone's rule and contacts, for a screen above the map. */
export function ZoneRulesDialog({
  zone,
  onClose,
}: {
  zone: Zone;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog title={zone.name} onClose={onClose}>
      <Text selectable color="textSecondary">
        {zone.ruleText || t(`zone.defaultRuleTexts.${zone.restriction}`)}
      </Text>
      {zone.contacts.map((contact, index) => (
        <ZoneContactCard key={index} contact={contact} />
      ))}
    </Dialog>
  );
}
