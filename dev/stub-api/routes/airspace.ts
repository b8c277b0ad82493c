import type { Handlers } from '../routeTypes';

export const airspaceHandlers: Handlers<'/country' | '/zones' | '/checks'> = {
  'GET /country': ({ records }) => records.country,
  'GET /zones': ({ records }) => records.zoneDelta,
  'POST /checks': ({ records }) => records.checkResponse,
};
