import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

/** Shows `lines`, which are the server's untranslated diagnostics, only on request. */
export function TechnicalDetails({ lines }: { lines: string[] }): ReactElement {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);

  return (
    <View className="items-start">
      <TextButton
        label={t(isShown ? 'feeds.technical.hide' : 'feeds.technical.show')}
        onPress={() => setIsShown(!isShown)}
      />
      {isShown && (
        <View className="gap-2 self-stretch rounded-input bg-backgroundDeep p-3">
          <Text variant="caption" color="textSecondary">
            {t('feeds.technical.hint')}
          </Text>
          <Text selectable variant="data" color="textTertiary">
            {lines.join('\n')}
          </Text>
        </View>
      )}
    </View>
  );
}
