import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { IsOnSurfaceContext } from './Card';
import { IconButton } from './IconButton';
import { useIsModalVisible } from './modalVisibility';
import { Text } from './Text';
import { useScreenInsets } from './useScreenInsets';

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A modal panel at the bottom of the screen, shown while it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { topPx, bottomPx } = useScreenInsets();
  const isMotionReduced = useReducedMotion();
  // A modal would cover the sign-in screen that opens when the session has expired.
  const isVisible = useIsModalVisible(useIsFocused());

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View className="flex-1 justify-end bg-backgroundDeep/70" style={{ paddingTop: topPx }}>
          <Pressable
            accessible={false}
            focusable={false}
            onPress={onClose}
            className="absolute inset-0"
          />
          <View className="shrink rounded-t-sheet border border-b-0 border-border bg-surface">
            <View className="flex-row items-center gap-3 px-5 pb-3 pt-4">
              <Text role="heading" variant="cardTitle" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
            </View>
            <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
              <View className="gap-4 px-5" style={{ paddingBottom: bottomPx }}>
                <IsOnSurfaceContext value>{children}</IsOnSurfaceContext>
              </View>
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
