import type { OperatorStatus, ReviewAction } from '../../../src/types/api';
import { matchesFilter, matchesSearch } from '../filters';
import { getPage } from '../pagination';
import { getRecord, upsertRecord } from '../records';
import type { Handlers } from '../routeTypes';

type OperatorHandlers = Handlers<'/operators'>;

function createDecisionHandler(
  status: OperatorStatus,
  availableActions: ReviewAction[],
): OperatorHandlers['POST /operators/{id}/activate'] {
  return ({ records, params, body }) => {
    const operator = {
      ...getRecord(records.operators, params.id),
      status,
      statusReason: body.reason ?? null,
      version: body.expectedVersion + 1,
      availableActions,
    };
    records.operators = upsertRecord(records.operators, operator);
    return operator;
  };
}

export const operatorHandlers: OperatorHandlers = {
  'GET /operators': ({ records, query }) => {
    const operators = records.operators
      .filter(({ status }) => matchesFilter(status, query.status))
      .filter(({ legalName, registrationNo, owner }) =>
        matchesSearch([legalName, registrationNo, owner.email], query.search),
      );
    return getPage(operators, query);
  },
  'GET /operators/{id}': ({ records, params }) => getRecord(records.operators, params.id),
  'POST /operators/{id}/activate': createDecisionHandler('active', ['suspend']),
  'POST /operators/{id}/return': createDecisionHandler('draft', []),
  'POST /operators/{id}/suspend': createDecisionHandler('suspended', ['reinstate']),
  'POST /operators/{id}/reinstate': createDecisionHandler('active', ['suspend']),
};
