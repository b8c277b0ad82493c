import { buildUnregisteredAccount } from '../../fakes/accountFactory';
import type { Handlers } from '../routeTypes';

export const accountHandlers: Handlers<'/account'> = {
  'GET /account': ({ records }) => records.account,
  'PATCH /account': ({ records, body }) => {
    records.account = { ...records.account, user: { ...records.account.user, ...body } };
    return records.account;
  },
  'DELETE /account': ({ records }) => {
    records.account = buildUnregisteredAccount();
    records.documents = [];
    records.drones = [];
    records.pilots = [];
    records.plans = [];
    records.notifications = [];
  },
  'PUT /account/push-token': () => {},
};
