import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { BLOCKER_ICONS, type PlanFormOverlay } from './blockers';
import { useBlockerFixes } from './useBlockerFixes';
import type { PlanFormState } from './usePlanForm';

interface BlockerListProps {
  state: PlanFormState;
  onOverlayChange: (overlay: PlanFormOverlay | null) => void;
}

export function BlockerList({ state, onOverlayChange }: BlockerListProps): ReactElement {
  const { t } = useTranslation();
  const fixes = useBlockerFixes(state, onOverlayChange);

  function startFix(applyFix: () => void): void {
    onOverlayChange(null);
    applyFix();
  }

  return (
    <ListGroup>
      {state.blockers.map((blocker) => {
        const { label, onPress } = fixes[blocker];
        return (
          <ListRow
            key={blocker}
            icon={BLOCKER_ICONS[blocker]}
            iconTone={blocker === 'areaProhibited' ? 'prohibited' : 'approvalRequired'}
            title={t(`planForm.blockers.${blocker}`)}
            onPress={onPress && (() => startFix(onPress))}
          >
            <Text variant="caption" color={onPress ? 'accent' : 'textSecondary'}>
              {label}
            </Text>
          </ListRow>
        );
      })}
    </ListGroup>
  );
}
