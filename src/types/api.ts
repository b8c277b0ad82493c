import type { components } from './api.generated';

type Schemas = components['schemas'];

export type Area = Schemas['CheckRequest']['area'];
export type Category = Schemas['Category'];
export type Country = Schemas['Country'];
export type PublishedLimit = Schemas['PublishedLimit'];
export type Restriction = Schemas['Restriction'];
export type UnavailableReason = Schemas['UnavailableReason'];
export type Verdict = Schemas['Verdict'];
export type Volume = Schemas['Volume'];
export type Zone = Schemas['Zone'];
export type ZoneContact = Schemas['ZoneContact'];
export type ZoneDelta = Schemas['ZoneDelta'];
