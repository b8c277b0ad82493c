import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { ZoneMatch } from '../../domain/airspace/check';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { ListGroup } from '../ui/ListGroup';
import { Text } from '../ui/Text';
import { ZoneRow } from './ZoneRow';

/** A large circle over a city meets a hundred zones, too many to render at each slider step. */
const INITIAL_ROW_COUNT = 6;

interface ZoneMatchListProps {
  matches: ZoneMatch[];
  atMs: number;
  onPress: (match: ZoneMatch) => void;
}

export function ZoneMatchList({ matches, atMs, onPress }: ZoneMatchListProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentMinuteMs();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMatches = isExpanded ? matches : matches.slice(0, INITIAL_ROW_COUNT);

  return (
    <ListGroup>
      {visibleMatches.map((match) => (
        <ZoneRow key={match.zone.id} match={match} atMs={atMs} nowMs={nowMs} onPress={onPress} />
      ))}
      {visibleMatches.length < matches.length && (
        <Pressable
          role="button"
          onPress={() => setIsExpanded(true)}
          className="min-h-12 items-center justify-center active:bg-surfaceRaised"
        >
          <Text variant="control" color="accent">
            {t('zone.showAll', { zoneCount: matches.length })}
          </Text>
        </Pressable>
      )}
    </ListGroup>
  );
}
