import type { PlatformAdapters } from '../../src/platform/adapters';
import type { PushNotification } from '../../src/platform/push';
import { type ApiClient, createApiClient, sendRequest } from '../../src/services/api/client';
import { useAirspaceStore } from '../../src/store/airspaceStore';
import type { NotificationKind } from '../../src/types/api';

type PushScript = Pick<PushNotification, 'category' | 'targetType' | 'title' | 'body'>;

const SCRIPTS: Record<NotificationKind, PushScript> = {
  planStatus: {
    category: 'plan',
    targetType: 'plan',
    title: 'Plan status changed',
    body: 'This scripted push opens one of your plans.',
  },
  clearance: {
    category: 'approval',
    targetType: 'plan',
    title: 'Take-off clearance decided',
    body: 'This scripted push opens one of your plans.',
  },
  zoneCritical: {
    category: 'zone',
    targetType: 'zone',
    title: 'Airspace changed',
    body: 'This scripted push opens a critical zone.',
  },
  message: {
    category: 'message',
    targetType: 'messages',
    title: 'New message',
    body: 'This scripted push opens the messages of one of your plans.',
  },
  reminder: {
    category: 'attention',
    targetType: 'profile',
    title: 'Document expires soon',
    body: 'This scripted push opens your profile.',
  },
};

export const SCRIPTED_KINDS = Object.keys(SCRIPTS) as NotificationKind[];

async function findPlanId(api: ApiClient): Promise<string | undefined> {
  const pages = await Promise.all(
    (['upcoming', 'pending', 'past'] as const).map((tab) =>
      sendRequest((signal) => api.GET('/plans', { params: { query: { tab } }, signal })),
    ),
  );
  return pages.flatMap((page) => page.items)[0]?.id;
}

/** Targets the signed-in user's first plan or the first critical zone. Changes no record. */
export async function createScriptedPush(
  kind: NotificationKind,
  { network, system }: PlatformAdapters,
  apiBaseUrl: string,
): Promise<PushNotification> {
  const script = SCRIPTS[kind];
  const targetId =
    script.targetType === 'zone'
      ? useAirspaceStore.getState().data?.zones.find((zone) => zone.critical)?.id
      : await findPlanId(createApiClient(apiBaseUrl, network));
  if (targetId === undefined) throw new Error(`No record for targetType=${script.targetType}`);
  return { ...script, id: system.createUuid(), kind, targetId };
}
