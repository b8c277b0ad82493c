// server/clearway/clearances/limits.py holds the same values for the server.

/** From the device to the plan's area. */
export const MAX_CLEARANCE_DISTANCE_M = 100;
export const MAX_CLEARANCE_ACCURACY_M = 100;
export const MAX_CLEARANCE_FIX_AGE_MS = 30_000;
