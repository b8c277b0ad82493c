import { compareDesc, isBefore } from 'date-fns';

import { getMonthKey } from '../../../src/domain/flight-log/months';
import type { FlightLog, FlightTotals } from '../../../src/types/api';
import { buildFlightLog } from '../../fakes/flightLogFactory';
import { matchesFilter } from '../filters';
import { getPage } from '../pagination';
import { getRecord, type StubRecords, upsertRecord } from '../records';
import type { Handlers } from '../routeTypes';

type Filters = Partial<Record<'from' | 'to' | 'droneId' | 'pilotId' | 'incident', string>>;

function listLogs(records: StubRecords, query: Filters): FlightLog[] {
  return records.flightLogs
    .filter(({ actualStart }) => !query.from || !isBefore(actualStart, query.from))
    .filter(({ actualStart }) => !query.to || isBefore(actualStart, query.to))
    .filter(({ droneId }) => matchesFilter(droneId, query.droneId))
    .filter(({ pilotId }) => matchesFilter(pilotId, query.pilotId))
    .filter(({ incident }) => matchesFilter(incident, query.incident))
    .sort((first, second) => compareDesc(first.actualStart, second.actualStart));
}

function sumLogs(logs: FlightLog[]): FlightTotals {
  return {
    flightCount: logs.length,
    durationS: logs.reduce((totalS, { durationS }) => totalS + durationS, 0),
    incidentCount: logs.filter(({ incident }) => incident).length,
  };
}

function sumGroups(
  logs: FlightLog[],
  getKey: (log: FlightLog) => string,
): [string, FlightTotals][] {
  const keys = [...new Set(logs.map(getKey))];
  return keys.map((key) => [key, sumLogs(logs.filter((log) => getKey(log) === key))]);
}

export const flightLogHandlers: Handlers<'/flight-logs'> = {
  'GET /flight-logs': ({ records, query }) => getPage(listLogs(records, query), query),
  'GET /flight-logs/summary': ({ records, query }) => {
    const logs = listLogs(records, query).reverse();
    return {
      totals: sumLogs(logs),
      byMonth: sumGroups(logs, (log) => getMonthKey(log.actualStart)).map(([month, totals]) => ({
        ...totals,
        month,
      })),
      byDrone: sumGroups(logs, (log) => log.droneId).map(([droneId, totals]) => ({
        ...totals,
        droneId,
        name: records.drones.find(({ id }) => id === droneId)?.name ?? '',
      })),
      byPilot: sumGroups(logs, (log) => log.pilotId).map(([pilotId, totals]) => ({
        ...totals,
        pilotId,
        name: records.pilots.find(({ id }) => id === pilotId)?.name ?? null,
      })),
    };
  },
  'GET /flight-logs/export': ({ query }) =>
    new Blob([query.format === 'csv' ? '\uFEFFFaçade survey' : '<p>Façade survey</p>']),
  'GET /flight-logs/{id}': ({ records, params }) => getRecord(records.flightLogs, params.id),
  'PUT /flight-logs/{id}': ({ records, params, body }) => {
    const drone = getRecord(records.drones, body.droneId);
    const log = buildFlightLog({ ...body, id: params.id, purpose: body.purpose ?? '', drone });
    records.flightLogs = upsertRecord(records.flightLogs, log);
    return log;
  },
};
