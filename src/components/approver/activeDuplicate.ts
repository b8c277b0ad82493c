import type { OperatorDetail } from '../../types/api';

/** The server refuses to activate or reinstate an operator whose number an active one has. */
export function hasActiveDuplicate({ duplicates }: OperatorDetail): boolean {
  return duplicates.some(({ status }) => status === 'active');
}
