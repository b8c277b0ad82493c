import '../../i18n';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { OptionList } from './OptionList';
import { OptionRow } from './OptionRow';

async function renderOptions(optionCount: number) {
  render(
    <OptionList
      options={Array.from({ length: optionCount }, (_, index) => ({ name: `Hélice ${index}` }))}
      getSearchText={({ name }) => name}
      renderOption={({ name }) => (
        <OptionRow key={name} label={name} isSelected={false} onPress={jest.fn()} />
      )}
    />,
  );
  // The icons load their font after the first render.
  await act(async () => {});
}

test('a short list has no search field', async () => {
  await renderOptions(20);

  expect(screen.queryByPlaceholderText('Search')).toBeNull();
});

test('Show more adds one page of options', async () => {
  await renderOptions(500);

  fireEvent.press(screen.getByText('Show more'));

  expect(screen.getAllByRole('radio')).toHaveLength(40);
});

test('a search finds an option beyond the first page, whatever its case and accents', async () => {
  await renderOptions(500);

  fireEvent.changeText(screen.getByPlaceholderText('Search'), ' HELICE 499 ');

  expect(screen.getByRole('radio')).toHaveTextContent(/Hélice 499/);
});
