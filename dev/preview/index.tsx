import './page.css';

import { registerRootComponent } from 'expo';

import { COLORS, FONT_FAMILIES } from '../../src/constants/theme';
import { WideLayout } from './panel/WideLayout';
import { startPhone } from './phone/startPhone';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (apiBaseUrl === undefined) {
  throw new Error('EXPO_PUBLIC_API_URL is not set. Start the preview with `npm run dev`.');
}

function defineCssVariables(prefix: string, tokens: Record<string, string>): void {
  for (const [name, value] of Object.entries(tokens)) {
    document.documentElement.style.setProperty(`--${prefix}-${name}`, value);
  }
}

defineCssVariables('color', COLORS);
defineCssVariables('font', FONT_FAMILIES);

// The wide layout embeds this page in a phone-sized iframe, where the query does not match.
const wideWindowQuery = window.matchMedia('(min-width: 700px)');
wideWindowQuery.addEventListener('change', () => window.location.reload());

const rootElement = wideWindowQuery.matches ? (
  <WideLayout apiBaseUrl={apiBaseUrl} />
) : (
  startPhone(apiBaseUrl)
);
registerRootComponent(() => rootElement);
