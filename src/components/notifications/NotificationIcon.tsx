import type { ReactElement } from 'react';

import type { NotificationCategory } from '../../types/api';
import { IconTile } from '../ui/IconTile';
import type { StatusIconProps } from '../ui/StatusIcon';

const ICONS: Record<NotificationCategory, StatusIconProps> = {
  approval: { icon: 'checkmark-circle', tone: 'allowed' },
  attention: { icon: 'alert-circle', tone: 'approvalRequired' },
  rejection: { icon: 'ban', tone: 'prohibited' },
  landingOrder: { icon: 'arrow-down-circle', tone: 'prohibited' },
  plan: { icon: 'paper-plane', tone: 'plan' },
  zone: { icon: 'map', tone: 'notice' },
  message: { icon: 'chatbubbles', tone: 'accent' },
  account: { icon: 'person', tone: 'textSecondary' },
};

/** A newer server can send a category that this version of the app does not have. */
const DEFAULT_ICON: StatusIconProps = { icon: 'notifications', tone: 'textSecondary' };

export function NotificationIcon({ category }: { category: NotificationCategory }): ReactElement {
  return <IconTile {...(ICONS[category] ?? DEFAULT_ICON)} />;
}
