import { buildMessage } from '../../fakes/planFactory';
import { getPage, sortNewestFirst } from '../pagination';
import { getPlan, savePlan } from '../planRecords';
import { upsertRecord } from '../records';
import type { Handlers } from '../routeTypes';

export type MessageHandlers = Handlers<'/plans/{id}/messages'>;

export const messageHandlers: MessageHandlers = {
  'GET /plans/{id}/messages': ({ records, params, query }) =>
    getPage(sortNewestFirst(records.messages.filter(({ planId }) => planId === params.id)), query),
  'POST /plans/{id}/messages': ({ records, params, body }) => {
    const { user, pilot } = records.account;
    const message = buildMessage({
      ...body,
      planId: params.id,
      senderId: user.id,
      senderName: pilot?.name ?? null,
      isFromAuthority: user.role === 'approver',
      isOwn: true,
      sentAt: new Date().toISOString(),
    });
    savePlan(records, {
      ...getPlan(records, params.id),
      isAwaitingReply: message.isFromAuthority,
      lastMessage: message,
    });
    records.messages = upsertRecord(records.messages, message);
    return message;
  },
  'POST /plans/{id}/messages/read': ({ records, params }) => {
    savePlan(records, { ...getPlan(records, params.id), unreadMessageCount: 0 });
    records.messages = records.messages.map((message) =>
      message.planId === params.id && !message.isOwn
        ? { ...message, readAt: message.readAt ?? new Date().toISOString() }
        : message,
    );
  },
};
