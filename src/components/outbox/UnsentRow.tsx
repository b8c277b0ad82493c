import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface UnsentRowProps {
  title: string;
  details: string;
  rejectionMessage?: string | null;
  removalTitle: string;
  isRemoving: boolean;
  onOpen: () => void;
  onRemove: () => void;
}

export function UnsentRow({
  title,
  details,
  rejectionMessage,
  removalTitle,
  isRemoving,
  onOpen,
  onRemove,
}: UnsentRowProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  return (
    <View className="flex-row items-center pr-2.5">
      <View className="flex-1">
        <ListRow title={title} hasChevron={false} onPress={onOpen}>
          <Text variant="data" color="textSecondary">
            {details}
          </Text>
          {rejectionMessage && (
            <Text variant="caption" color="prohibitedLight" className="mt-1">
              {t('outbox.reason', { reason: rejectionMessage })}
            </Text>
          )}
        </ListRow>
      </View>
      <IconButton
        icon="trash-outline"
        accessibilityLabel={t('outbox.remove')}
        onPress={() => setIsConfirmingRemoval(true)}
      />
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={removalTitle}
          {...t('outbox.removal', { returnObjects: true })}
          isLoading={isRemoving}
          onConfirm={onRemove}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </View>
  );
}
