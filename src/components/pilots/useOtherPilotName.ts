import { useAccountQuery } from '../../hooks/accountQueries';
import type { Plan } from '../../types/api';

/** The name of a plan's or a log's pilot, unless that is the signed-in user. */
export function useOtherPilotName({
  pilotId,
  pilot,
}: Pick<Plan, 'pilotId' | 'pilot'>): string | undefined {
  const ownPilotId = useAccountQuery().data?.pilot?.id;

  return pilotId === ownPilotId ? undefined : pilot?.name;
}
