import type { Position } from './geometry';

/** The target of a `clearway://` URL. */
export type DeepLink =
  | { type: 'plan' | 'messages' | 'clearance'; planId: string }
  | { type: 'notifications' }
  | { type: 'zone'; zoneId: string }
  | { type: 'check'; position: Position }
  | { type: 'malformed' };
