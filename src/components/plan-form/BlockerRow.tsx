import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubmissionBlocker } from '../../types/api';
import { ListRow } from '../ui/ListRow';
import { BLOCKER_ICONS } from './blockers';

interface BlockerRowProps extends PropsWithChildren {
  blocker: SubmissionBlocker;
  onPress?: () => void;
}

export function BlockerRow({ blocker, onPress, children }: BlockerRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      icon={BLOCKER_ICONS[blocker]}
      iconTone={blocker === 'areaProhibited' ? 'prohibited' : 'approvalRequired'}
      title={t(`planForm.blockers.${blocker}`)}
      onPress={onPress}
    >
      {children}
    </ListRow>
  );
}
