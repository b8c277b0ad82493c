import type { ReactElement } from 'react';

import { ListGroup } from '../ui/ListGroup';
import { Text } from '../ui/Text';
import { BlockerRow } from './BlockerRow';
import type { PlanFormOverlay } from './blockers';
import { useBlockerFixes } from './useBlockerFixes';
import type { PlanFormState } from './usePlanForm';

interface BlockerListProps {
  state: PlanFormState;
  onOverlayChange: (overlay: PlanFormOverlay | null) => void;
  onSaveDraft: () => void;
}

export function BlockerList({
  state,
  onOverlayChange,
  onSaveDraft,
}: BlockerListProps): ReactElement {
  const fixes = useBlockerFixes(state, onOverlayChange, onSaveDraft);

  function startFix(applyFix: () => void): void {
    onOverlayChange(null);
    applyFix();
  }

  return (
    <ListGroup>
      {state.blockers.map((blocker) => {
        const { label, onPress } = fixes[blocker];
        return (
          <BlockerRow
            key={blocker}
            blocker={blocker}
            onPress={onPress && (() => startFix(onPress))}
          >
            <Text variant="caption" color={onPress ? 'accent' : 'textSecondary'}>
              {label}
            </Text>
          </BlockerRow>
        );
      })}
    </ListGroup>
  );
}
