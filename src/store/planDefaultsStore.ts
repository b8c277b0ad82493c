import { create } from 'zustand';

/** The choices in the signed-in user's last plan. Reset when that user leaves. */
interface PlanDefaults {
  droneId: string | null;
  pilotId: string | null;
}

export const usePlanDefaultsStore = create<PlanDefaults>(() => ({ droneId: null, pilotId: null }));

export function setPlanDefaults({ droneId, pilotId }: PlanDefaults): void {
  usePlanDefaultsStore.setState({ droneId, pilotId });
}
