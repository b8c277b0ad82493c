import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../ui/Text';

export function UploadProgress({ percent }: { percent: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('documents.form.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1.5"
    >
      <View className="flex-row justify-between">
        <Text variant="label" color="textTertiary">
          {t('documents.form.uploading')}
        </Text>
        <Text variant="dataStrong">{t('documents.form.percent', { percent })}</Text>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-surfaceRaised">
        <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
