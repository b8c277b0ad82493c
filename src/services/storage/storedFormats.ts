/**
 * Everything that the app stores on the device. A released format is frozen: it may only gain a
 * field with a default, and any other change takes a new `name`.
 */
import type { DehydratedState } from '@tanstack/react-query';
import { z } from 'zod';

import type { RecordedFlight } from '../../domain/flight-log/recordedFlight';
import type { SerializedZone } from '../../domain/zones/serializedZone';
import { LANGUAGES } from '../../i18n/languages';
import type { OutboxItem } from '../../store/outboxStore';
import type { Country, ZoneDelta } from '../../types/api';

export interface StoredFormat<Value> {
  name: string;
  schema: z.ZodType<Value>;
}

/** Checks the main fields of a type that is declared elsewhere, and returns the value uncopied. */
function createPartialSchema<Value>(schema: z.ZodType): z.ZodType<Value> {
  return z.custom<Value>((value) => schema.safeParse(value).success);
}

const airspaceMetadataSchema = z.object({
  country: createPartialSchema<Country>(
    z.object({
      timeZone: z.string(),
      capital: z.object({}),
      coverage: z.object({ coordinates: z.instanceof(Array) }),
      authority: z.object({}),
      generalRules: z.instanceof(Array),
    }),
  ),
  cursor: z.string(),
  dataAsOf: z.iso.datetime({ offset: true }).nullable(),
  feedDefect: createPartialSchema<ZoneDelta['feedDefect']>(z.string().nullable()),
});

/** Visiting every vertex would delay the first verdict. */
const zoneSchema = createPartialSchema<SerializedZone>(
  z.object({ id: z.string(), restriction: z.string(), volumes: z.instanceof(Array) }),
);

const outboxItemFields = { id: z.string(), rejection: z.object({ code: z.string() }).nullable() };

const outboxItemSchema = createPartialSchema<OutboxItem>(
  z.discriminatedUnion('kind', [
    z.object({
      ...outboxItemFields,
      kind: z.literal('planDraft'),
      body: z.object({ area: z.object({}), start: z.string(), end: z.string() }),
    }),
    z.object({
      ...outboxItemFields,
      kind: z.literal('flightLog'),
      body: z.object({ actualStart: z.string(), actualEnd: z.string() }),
    }),
  ]),
);

const recordedFlightSchema = createPartialSchema<RecordedFlight>(
  z.object({
    plan: z.object({ id: z.string(), end: z.string() }),
    legs: z.array(z.object({ id: z.string(), startMs: z.number(), endMs: z.number().nullable() })),
  }),
);

const queryCacheSchema = createPartialSchema<DehydratedState>(
  z.object({
    queries: z.array(
      z.object({
        queryHash: z.string(),
        queryKey: z.instanceof(Array),
        state: z.object({ dataUpdatedAt: z.number() }),
      }),
    ),
  }),
);

export const STORED_FORMATS = {
  airspaceMetadata: { name: 'airspace-metadata-v1', schema: airspaceMetadataSchema },
  airspaceSnapshot: {
    name: 'airspace-snapshot-v1',
    schema: airspaceMetadataSchema.extend({ zones: z.array(zoneSchema) }),
  },
  landingOrders: {
    name: 'landing-orders-v1',
    schema: z.object({ acknowledgedIds: z.array(z.string()) }),
  },
  mapSettings: {
    name: 'map-settings-v1',
    schema: z.object({
      mapStyle: z.enum(['dark', 'satellite']),
      visibleLayers: z.object({
        prohibited: z.boolean(),
        approvalRequired: z.boolean(),
        notice: z.boolean(),
      }),
      isPlanLayerVisible: z.boolean(),
    }),
  },
  outbox: { name: 'outbox-v1', schema: z.array(outboxItemSchema) },
  pendingSignOuts: { name: 'pending-sign-outs-v1', schema: z.array(z.string()) },
  planDefaults: {
    name: 'plan-defaults-v1',
    schema: z.object({ droneId: z.string().nullable(), pilotId: z.string().nullable() }),
  },
  preferences: {
    name: 'preferences-v1',
    schema: z.object({
      language: z.enum(LANGUAGES).nullable(),
      prefersPilotMode: z.boolean(),
    }),
  },
  queries: {
    name: 'queries-v1',
    schema: z.object({ userId: z.string(), state: queryCacheSchema }),
  },
  recordedFlights: { name: 'recorded-flights-v1', schema: z.array(recordedFlightSchema) },
  serverClock: { name: 'server-clock-v1', schema: z.object({ offsetMs: z.number() }) },
  session: {
    name: 'session-v1',
    schema: z.object({ token: z.string(), userId: z.string(), email: z.string() }),
  },
} satisfies Record<string, StoredFormat<object>>;
