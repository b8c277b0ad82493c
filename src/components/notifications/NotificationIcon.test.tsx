import { render, screen } from '@testing-library/react-native';

import type { NotificationCategory } from '../../types/api';
import { Icon } from '../ui/Icon';
import { NotificationIcon } from './NotificationIcon';

jest.mock('../ui/Icon', () => ({ Icon: () => null }));

test.each([
  ['approval', 'checkmark-circle', 'allowed'],
  ['attention', 'alert-circle', 'approvalRequired'],
  ['rejection', 'ban', 'prohibited'],
  ['landingOrder', 'arrow-down-circle', 'prohibited'],
  ['zone', 'map', 'notice'],
  ['unknown', 'notifications', 'textSecondary'],
])('category=%s shows the %s icon with color=%s', (category, name, color) => {
  render(<NotificationIcon category={category as NotificationCategory} />);

  expect(screen.UNSAFE_getByType(Icon).props).toMatchObject({ name, color });
});
