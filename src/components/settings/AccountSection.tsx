import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOutMutation } from '../../hooks/accountMutations';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useOutboxStore } from '../../store/outboxStore';
import { useRecordedFlightStore } from '../../store/recordedFlightStore';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { DashedBanner } from '../ui/DashedBanner';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function AccountSection({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const signOutMutation = useSignOutMutation();
  const outboxItemCount = useOutboxStore((state) => state.items.length);
  const recordedFlightCount = useRecordedFlightStore((state) => state.items.length);
  const unsentItemCount = outboxItemCount + recordedFlightCount;
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Section title={t('settings.account.title')}>
      <ListGroup>
        <ListRow icon="person" title={t('settings.account.signedInAs')} subtitle={email} />
        <ListRow
          icon="log-out"
          title={t('settings.account.signOut')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          icon="trash"
          iconTone="prohibited"
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </ListGroup>
      {isConfirmingSignOut && (
        <ConfirmDialog
          {...t('settings.signOut', { returnObjects: true })}
          isLoading={signOutMutation.isPending}
          errorMessage={signOutMutation.isError ? t('settings.account.signOutFailed') : null}
          onConfirm={() => signOutMutation.mutate()}
          onCancel={() => setIsConfirmingSignOut(false)}
        >
          {unsentItemCount > 0 && (
            <DashedBanner
              title={t('outbox.signOut.title', { count: unsentItemCount })}
              message={t('outbox.signOut.message', { count: unsentItemCount })}
            />
          )}
        </ConfirmDialog>
      )}
    </Section>
  );
}
