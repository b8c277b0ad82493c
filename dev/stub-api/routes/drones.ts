import type { Drone } from '../../../src/types/api';
import { buildDrone } from '../../fakes/accountFactory';
import { matchesFilter } from '../filters';
import { getPage } from '../pagination';
import { getRecord, type StubRecords, upsertRecord } from '../records';
import type { Handlers } from '../routeTypes';

function saveDrone(records: StubRecords, drone: Drone): Drone {
  records.drones = upsertRecord(records.drones, drone);
  return drone;
}

export const droneHandlers: Handlers<'/drones'> = {
  'GET /drones': ({ records, query }) => {
    const drones = records.drones.filter(({ archived }) => matchesFilter(archived, query.archived));
    return getPage(drones, query);
  },
  'GET /drones/{id}': ({ records, params }) => getRecord(records.drones, params.id),
  'PUT /drones/{id}': ({ records, params: { id }, body }) => {
    const drone = records.drones.find((candidate) => candidate.id === id) ?? buildDrone({ id });
    return saveDrone(records, { ...drone, ...body });
  },
  'POST /drones/{id}/archive': ({ records, params }) =>
    saveDrone(records, {
      ...getRecord(records.drones, params.id),
      archived: true,
      availableActions: ['edit', 'restore'],
    }),
  'POST /drones/{id}/restore': ({ records, params }) =>
    saveDrone(records, {
      ...getRecord(records.drones, params.id),
      archived: false,
      availableActions: ['edit', 'archive'],
    }),
};
