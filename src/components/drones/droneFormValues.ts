import { parseMass } from '../../domain/drones/mass';
import type { Drone, DroneRequest } from '../../types/api';

export interface DroneFormValues extends Pick<Drone, 'name' | 'manufacturer' | 'model' | 'serial'> {
  classMark: Drone['classMark'] | null;
  /** As typed, with an optional unit. */
  massG: string;
  remoteId: string;
}

export function buildDroneFormValues(drone?: Drone): DroneFormValues {
  return {
    name: drone?.name ?? '',
    manufacturer: drone?.manufacturer ?? '',
    model: drone?.model ?? '',
    serial: drone?.serial ?? '',
    classMark: drone?.classMark ?? null,
    massG: drone ? `${drone.massG} g` : '',
    remoteId: drone?.remoteId ?? '',
  };
}

/** Requires `values` that have passed the form's validation. */
export function buildDroneRequest(values: DroneFormValues): DroneRequest {
  const { classMark } = values;
  const { massG } = parseMass(values.massG);
  if (classMark === null || massG === null) {
    throw new Error(`classMark=${classMark} or massG=${values.massG} is invalid`);
  }
  return { ...values, classMark, massG };
}
