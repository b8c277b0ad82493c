import { render, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ConfirmDialog } from './ConfirmDialog';

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key: string) => key }) }));
jest.mock('./Icon', () => ({ Icon: 'Icon' }));
jest.mock('./ScreenModal', () => ({ ScreenModal: 'ScreenModal' }));

function renderDialog({ isKeyboardVisible }: { isKeyboardVisible: boolean }) {
  jest.mocked(useKeyboardState).mockReturnValue(isKeyboardVisible);
  render(
    <SafeAreaInsetsContext value={{ top: 20, right: 0, bottom: 0, left: 0 }}>
      <ConfirmDialog
        title="Delete this site?"
        message="This cannot be undone."
        confirmLabel="Delete"
        cancelLabel="Keep"
        errorMessage="No connection."
        onConfirm={() => {}}
        onCancel={() => {}}
      />
    </SafeAreaInsetsContext>,
  );
}

test.each(['Delete', 'Keep', 'No connection.'])('"%s" does not scroll with the content', (text) => {
  renderDialog({ isKeyboardVisible: false });

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(within(screen.UNSAFE_getByType(ScrollView)).queryByText(text)).toBeNull();
});

test('above the keyboard, the footer has only the confirm button', () => {
  renderDialog({ isKeyboardVisible: true });

  expect(screen.getByText('Delete')).toBeOnTheScreen();
  expect(screen.queryByText('Keep')).toBeNull();
});
