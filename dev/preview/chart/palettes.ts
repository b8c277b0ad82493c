import { COLORS } from '../../../src/constants/theme';
import type { MapStyle } from '../../../src/platform/map';
import type { Parcel } from './parcels';

export type RoadClass = 'street' | 'lane' | 'road' | 'highway';

export interface ChartPalette {
  water: string;
  land: string;
  landTexture: string;
  builtUpArea: string;
  parcels: Record<Parcel['landUse'], string[]>;
  roads: Record<RoadClass, string>;
  border: string;
  graticule: string;
  label: string;
}

export const CHART_PALETTES: Record<MapStyle, ChartPalette> = {
  dark: {
    water: COLORS.backgroundDeep,
    land: '#0B1A2E',
    landTexture: '#0C2535',
    builtUpArea: '#3A69A018',
    parcels: {
      builtUp: ['#3A69A00C', '#3A69A010', '#3A69A014'],
      field: ['#00000000', '#3A69A004', '#3A69A007'],
      forest: ['#0E3A4020', '#0E3A4028'],
    },
    roads: { street: '#1A304B', lane: '#1C3450', road: '#233F5F', highway: '#2A496C' },
    border: '#5A82AA',
    graticule: '#7FA8C812',
    label: '#8FAECB',
  },
  satellite: {
    water: '#0B2230',
    land: '#303A24',
    landTexture: '#142415',
    builtUpArea: '#77746C26',
    parcels: {
      builtUp: ['#41423C', '#4A4842', '#4C433C', '#38402F'],
      field: ['#334026D0', '#3E4529D0', '#484630D0', '#2B3A22D0', '#3A4A2AD0', '#423D2BD0'],
      forest: ['#192A19E0', '#1B2D1AE0', '#1E301CE0'],
    },
    roads: { street: '#B5B2A040', lane: '#B5B2A04C', road: '#66665A', highway: '#7A776A' },
    border: '#D5D2BC',
    graticule: '#FFFFFF14',
    label: '#F0F0E6',
  },
};
