import type { Area, LandingOrder, LiveFlight, TemporaryZone } from '../../types/api';
import { getRestrictionTone } from '../temporary-zones/restrictionTone';
import type { Tone } from '../ui/tones';

/** In display order. */
const GROUPS = [
  'unacknowledged',
  'acknowledged',
  'active',
  'cleared',
  'zoneInForce',
  'zoneUpcoming',
] as const;

const FLIGHT_TONES = {
  unacknowledged: 'prohibited',
  acknowledged: 'approvalRequired',
  active: 'allowed',
  cleared: 'plan',
} as const;

export type LiveItem = {
  id: string;
  name: string;
  area: Area;
  group: (typeof GROUPS)[number];
  tone: Tone;
} & ({ type: 'flight'; flight: LiveFlight } | { type: 'zone'; zone: TemporaryZone });

export type LiveFilter = 'all' | LiveItem['type'];

/** An order revokes the clearance, so a granted one is newer and supersedes an acknowledged order. */
export function getCurrentLandingOrder({
  clearance,
  landingOrder,
}: LiveFlight): LandingOrder | null {
  return clearance?.status === 'granted' && landingOrder?.acknowledgedAt ? null : landingOrder;
}

function getFlightGroup(flight: LiveFlight): keyof typeof FLIGHT_TONES {
  const landingOrder = getCurrentLandingOrder(flight);
  if (landingOrder) return landingOrder.acknowledgedAt ? 'acknowledged' : 'unacknowledged';
  return flight.status === 'active' ? 'active' : 'cleared';
}

function createFlightItem(flight: LiveFlight): LiveItem {
  const { id, area, reference } = flight;
  const group = getFlightGroup(flight);
  return { type: 'flight', id, name: reference, area, group, tone: FLIGHT_TONES[group], flight };
}

function createZoneItem(zone: TemporaryZone, nowMs: number): LiveItem {
  const { id, area, name, restriction, start } = zone;
  const group = Date.parse(start) <= nowMs ? 'zoneInForce' : 'zoneUpcoming';
  return { type: 'zone', id, name, area, group, tone: getRestrictionTone(restriction), zone };
}

/** Sorts by urgency, and keeps the server's order within a group. */
export function listLiveItems(
  flights: LiveFlight[],
  zones: TemporaryZone[],
  nowMs: number,
): LiveItem[] {
  const items = [
    ...flights.map(createFlightItem),
    ...zones.map((zone) => createZoneItem(zone, nowMs)),
  ];
  return GROUPS.flatMap((group) => items.filter((item) => item.group === group));
}

export function filterLiveItems(items: LiveItem[], filter: LiveFilter): LiveItem[] {
  return items.filter(({ type }) => filter === 'all' || type === filter);
}

/** A selection never hides a flight with an unacknowledged landing order. */
export function narrowToSelection(items: LiveItem[], selectedItem: LiveItem): LiveItem[] {
  return [
    selectedItem,
    ...items.filter((item) => item !== selectedItem && item.group === 'unacknowledged'),
  ];
}
