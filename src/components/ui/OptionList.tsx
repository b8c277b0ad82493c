import { matchSorter, rankings } from 'match-sorter';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { ListGroup } from './ListGroup';
import { SearchField } from './SearchField';
import { Text } from './Text';

/** A dialog scrolls as a whole, so it cannot virtualize its rows. */
const PAGE_SIZE = 20;

interface OptionListProps<Option> {
  options: Option[];
  getSearchText: (option: Option) => string;
  /** Returns an element with a key. */
  renderOption: (option: Option) => ReactElement;
}

/** The options of a dialog. A long list gets a search field and shows a page at a time. */
export function OptionList<Option>({
  options,
  getSearchText,
  renderOption,
}: OptionListProps<Option>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const searchText = query.trim();
  const matches =
    searchText === ''
      ? options
      : matchSorter(options, searchText, { keys: [getSearchText], threshold: rankings.CONTAINS });

  return (
    <>
      {options.length > PAGE_SIZE && (
        <View className="flex-row">
          <SearchField
            autoFocus={false}
            placeholder={t('form.options.search')}
            value={query}
            onChange={setQuery}
          />
        </View>
      )}
      {matches.length === 0 && searchText !== '' ? (
        <Text color="textSecondary">{t('form.options.noMatch')}</Text>
      ) : (
        <ListGroup>{matches.slice(0, rowCount).map(renderOption)}</ListGroup>
      )}
      {matches.length > rowCount && (
        <Button
          variant="secondary"
          label={t('form.options.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
