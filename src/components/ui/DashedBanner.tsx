import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** Marks work that exists only on this device. */
export function DashedBanner({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View
      accessible
      role="status"
      className="flex-row items-center gap-3 rounded-button border border-dashed border-approvalRequired/60 bg-approvalRequired/tint px-3.5 py-2.5"
    >
      <Icon name="cloud-upload-outline" color="approvalRequired" />
      <View className="flex-1">
        <Text variant="control">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}
