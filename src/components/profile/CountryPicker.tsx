import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { ListGroupItem } from '../ui/ListGroupItem';
import { OptionRow } from '../ui/OptionRow';
import { ScreenBackground } from '../ui/ScreenBackground';
import { ScreenModal } from '../ui/ScreenModal';
import { SearchField } from '../ui/SearchField';
import { useScreenInsets } from '../ui/useScreenInsets';
import { searchCountries } from './countries';

interface CountryPickerProps {
  selectedCode: string;
  onSelect: (countryCode: string) => void;
  onClose: () => void;
}

export function CountryPicker({
  selectedCode,
  onSelect,
  onClose,
}: CountryPickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { topPx, bottomPx } = useScreenInsets();
  const [query, setQuery] = useState('');
  const countries = searchCountries(query, i18n.language);

  return (
    <ScreenModal onClose={onClose}>
      <ScreenBackground>
        <View className="flex-row items-center gap-2 px-5 pb-3" style={{ paddingTop: topPx }}>
          <SearchField
            placeholder={t('profile.countries.search')}
            value={query}
            onChange={setQuery}
          />
          <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
        </View>
        <FlatList
          data={countries}
          keyExtractor={({ code }) => code}
          initialNumToRender={16}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: bottomPx }}
          renderItem={({ item: { code, name }, index }) => (
            <View className="px-5">
              <ListGroupItem isFirst={index === 0} isLast={index === countries.length - 1}>
                <OptionRow
                  label={name}
                  isSelected={code === selectedCode}
                  onPress={() => onSelect(code)}
                />
              </ListGroupItem>
            </View>
          )}
          ListEmptyComponent={
            <EmptyState
              icon="earth-outline"
              {...t('profile.countries.empty', { returnObjects: true })}
            />
          }
        />
      </ScreenBackground>
    </ScreenModal>
  );
}
