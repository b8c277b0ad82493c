import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useRemoveFromOutboxMutation } from '../../hooks/useOutbox';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useFormatters } from '../../i18n/useFormatters';
import { getErrorMessage } from '../../services/api/errorMessage';
import { createRejectionError } from '../../services/outbox/outbox';
import type { OutboxItem } from '../../store/outboxStore';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function UnsentDraftRow({ draft }: { draft: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const { formatHeight, formatTimeRange } = useFormatters();
  const navigation = useRootNavigation();
  const nowMs = useCurrentMinuteMs();
  const removeMutation = useRemoveFromOutboxMutation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { purpose, start, end, maxHeightM } = draft.body;
  const rejectionError = createRejectionError(draft);

  return (
    <View className="flex-row items-center pr-2.5">
      <View className="flex-1">
        <ListRow
          title={purpose || t('plans.untitled')}
          hasChevron={false}
          onPress={() => navigation.navigate('PlanForm', { planId: draft.id })}
        >
          <Text variant="data" color="textSecondary">
            {`${formatTimeRange(Date.parse(start), Date.parse(end), nowMs)} · ${formatHeight(maxHeightM)}`}
          </Text>
          {rejectionError && (
            <Text variant="caption" color="prohibitedLight" className="mt-1">
              {t('planForm.unsent.reason', { reason: getErrorMessage(rejectionError) })}
            </Text>
          )}
        </ListRow>
      </View>
      <IconButton
        icon="trash-outline"
        accessibilityLabel={t('planForm.unsent.remove')}
        onPress={() => setIsConfirmingRemoval(true)}
      />
      {isConfirmingRemoval && (
        <ConfirmDialog
          {...t('planForm.unsent.removal', { returnObjects: true })}
          isLoading={removeMutation.isPending}
          onConfirm={() => removeMutation.mutate(draft.id)}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </View>
  );
}
