import type { Account } from '../../types/api';

/** An invitee joins an existing operator, and an approver needs none. */
export function needsRegistration({ user, operator, invitations }: Account): boolean {
  return operator === null && invitations.length === 0 && user.role !== 'approver';
}
