import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ZoneSearchResults } from '../../components/map/ZoneSearchResults';
import { FieldError } from '../../components/ui/FieldError';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { ScreenBackground } from '../../components/ui/ScreenBackground';
import { SearchField } from '../../components/ui/SearchField';
import { useScreenInsets } from '../../components/ui/useScreenInsets';
import type { ZoneMatch } from '../../domain/airspace/check';
import { parseCoordinates } from '../../domain/search/coordinates';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useFormatters } from '../../i18n/useFormatters';
import { openQuickCheck, openSheet } from '../../store/mapSheetStore';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatPosition } = useFormatters();
  const { topPx } = useScreenInsets();
  const navigation = useRootNavigation();
  const [query, setQuery] = useState('');
  const coordinates = parseCoordinates(query);

  function selectZone(match: ZoneMatch): void {
    navigation.goBack();
    openSheet({ type: 'zoneDetail', match });
  }

  function checkCoordinates(): void {
    if (coordinates.status !== 'valid') return;
    navigation.goBack();
    openQuickCheck(coordinates.position);
  }

  return (
    <ScreenBackground>
      <View className="flex-1 gap-3 px-4" style={{ paddingTop: topPx }}>
        <View className="flex-row gap-2">
          <IconButton
            icon="chevron-back"
            accessibilityLabel={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          <SearchField
            placeholder={t('map.search.placeholder')}
            value={query}
            onChange={setQuery}
            onSubmit={checkCoordinates}
          />
        </View>
        {coordinates.status === 'valid' && (
          <ListGroup>
            <ListRow
              icon="locate"
              title={t('check.checkHere')}
              subtitle={formatPosition(coordinates.position)}
              onPress={checkCoordinates}
            />
          </ListGroup>
        )}
        {coordinates.status === 'outOfRange' && <FieldError message={t('map.search.outOfRange')} />}
        {coordinates.status === 'notCoordinates' && (
          <ZoneSearchResults query={query} onSelect={selectZone} />
        )}
      </View>
    </ScreenBackground>
  );
}
