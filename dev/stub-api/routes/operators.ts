import type { OperatorDetail, OperatorStatus, ReviewAction } from '../../../src/types/api';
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

function matchesSearch({ legalName, registrationNo, owner }: OperatorDetail, search = ''): boolean {
  return [legalName, registrationNo, owner.email].some((text) =>
    text.toLowerCase().includes(search.toLowerCase()),
  );
}

export const operatorHandlers: OperatorHandlers = {
  'GET /operators': ({ records, query }) => {
    const operators = records.operators
      .filter(({ status }) => !query.status || status === query.status)
      .filter((operator) => matchesSearch(operator, query.search));
    return getPage(operators, query);
  },
  'GET /operators/{id}': ({ records, params }) => getRecord(records.operators, params.id),
  'POST /operators/{id}/activate': createDecisionHandler('active', ['suspend']),
  'POST /operators/{id}/return': createDecisionHandler('draft', []),
  'POST /operators/{id}/suspend': createDecisionHandler('suspended', ['reinstate']),
  'POST /operators/{id}/reinstate': createDecisionHandler('active', ['suspend']),
};
