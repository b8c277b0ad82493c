import { render, screen } from '@testing-library/react-native';
import { isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import { Platform } from 'react-native';

import { COLORS } from '../../constants/theme';
import { GlassBackdrop } from './GlassBackdrop';

jest.mock('expo-blur', () => ({ BlurView: 'BlurView' }));
jest.mock('expo-glass-effect', () => ({
  GlassView: 'GlassView',
  isGlassEffectAPIAvailable: jest.fn(),
  isLiquidGlassAvailable: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  { hasDesign: true, hasApi: true, expectedType: 'GlassView' },
  { hasDesign: true, hasApi: false, expectedType: 'BlurView' },
  { hasDesign: false, hasApi: false, expectedType: 'BlurView' },
])(
  'renders $expectedType on iOS with hasDesign=$hasDesign, hasApi=$hasApi',
  ({ hasDesign, hasApi, expectedType }) => {
    jest.mocked(isLiquidGlassAvailable).mockReturnValue(hasDesign);
    jest.mocked(isGlassEffectAPIAvailable).mockReturnValue(hasApi);

    render(<GlassBackdrop borderRadiusPx={31} />);

    expect(screen.root.type).toBe(expectedType);
  },
);

test('renders an opaque surface on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(<GlassBackdrop borderRadiusPx={31} />);

  expect(screen.root).toHaveStyle({ backgroundColor: COLORS.surface, borderRadius: 31 });
});
