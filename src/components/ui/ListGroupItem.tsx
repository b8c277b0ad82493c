import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

interface ListGroupItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a ListGroup, for a virtualized list that cannot wrap its rows in one card. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactElement {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-t border-border bg-surface',
        isFirst && 'rounded-t-card',
        isLast && 'rounded-b-card border-b',
      )}
    >
      {children}
    </View>
  );
}
