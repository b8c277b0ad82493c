import type { Pilot } from '../../../src/types/api';
import { buildInvitedPilot, buildOperator, buildOrgPilotAccount } from '../../fakes/accountFactory';
import { getPage } from '../pagination';
import { getRecord, NotFoundError, type StubRecords, upsertRecord } from '../records';
import type { Handlers } from '../routeTypes';

function getPilot({ account, pilots }: StubRecords, id: string): Pilot {
  return getRecord(account.pilot ? [...pilots, account.pilot] : pilots, id);
}

function savePilot(records: StubRecords, pilot: Pilot): Pilot {
  records.pilots = upsertRecord(records.pilots, pilot);
  if (records.account.pilot?.id === pilot.id) records.account = { ...records.account, pilot };
  return pilot;
}

export const pilotHandlers: Handlers<'/pilots'> = {
  'GET /pilots': ({ records, query }) => getPage(records.pilots, query),
  'POST /pilots': ({ records, body }) => savePilot(records, buildInvitedPilot(body)),
  'POST /pilots/{id}/resend-invitation': ({ records, params }) => getPilot(records, params.id),
  'GET /pilots/{id}': ({ records, params }) => getPilot(records, params.id),
  'PUT /pilots/{id}': ({ records, params, body }) =>
    savePilot(records, { ...getPilot(records, params.id), ...body }),
  'PUT /pilots/{id}/drones': ({ records, params, body }) =>
    savePilot(records, { ...getPilot(records, params.id), ...body }),
  'DELETE /pilots/{id}': ({ records, params }) =>
    savePilot(records, {
      ...getPilot(records, params.id),
      status: 'removed',
      droneIds: [],
      availableActions: [],
    }),
  'POST /pilots/{id}/accept': ({ records, params }) => {
    const { invitations, user } = records.account;
    const invitation = invitations.find(({ pilotId }) => pilotId === params.id);
    if (!invitation) throw new NotFoundError(`no invitation has pilotId=${params.id}`);
    records.account = buildOrgPilotAccount({
      user: { ...user, role: 'orgPilot' },
      operator: buildOperator({ legalName: invitation.operatorName }),
    });
    return records.account;
  },
  'POST /pilots/{id}/decline': ({ records, params }) => {
    const invitations = records.account.invitations.filter(({ pilotId }) => pilotId !== params.id);
    records.account = { ...records.account, invitations };
    return records.account;
  },
};
