import type { AccountAction, Operator } from '../../../src/types/api';
import { buildAccount, buildOperator } from '../../fakes/accountFactory';
import type { StubRecords } from '../records';
import type { Handlers } from '../routeTypes';

function saveOperator(
  records: StubRecords,
  changes: Partial<Operator>,
  registrationActions: AccountAction[],
): Operator {
  const operator = buildOperator({ ...records.account.operator, ...changes });
  const { availableActions, uploadableDocumentTypes, pilot } = buildAccount({
    user: records.account.user,
  });
  records.account = {
    ...records.account,
    operator,
    pilot: records.account.pilot ?? pilot,
    availableActions: [...availableActions, ...registrationActions],
    uploadableDocumentTypes,
  };
  return operator;
}

export const registrationHandlers: Handlers<'/operator'> = {
  'PUT /operator': ({ records, body }) =>
    saveOperator(records, { ...body, status: 'draft', submittedAt: null }, [
      'editRegistration',
      'submitRegistration',
    ]),
  'POST /operator/submit': ({ records }) =>
    saveOperator(
      records,
      { status: 'submitted', statusReason: null, submittedAt: new Date().toISOString() },
      [],
    ),
};
