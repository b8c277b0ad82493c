import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { IsOnSurfaceContext } from './Card';
import { DialogScrollView } from './DialogScrollView';
import { IconButton } from './IconButton';
import { ScreenModal } from './ScreenModal';
import { COMPACT_MAX_FONT_SCALE, Text } from './Text';
import { useScreenInsets } from './useScreenInsets';

const MIN_BOTTOM_PADDING_PX = 20;
const KEYBOARD_PADDING_PX = 12;

interface DialogProps extends PropsWithChildren {
  title: string;
  /** Stays visible while long content scrolls. */
  footer?: ReactNode;
  onClose: () => void;
}

/** A modal panel at the bottom of the screen, shown while it is mounted. */
export function Dialog({ title, footer, onClose, children }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { topPx, bottomPx } = useScreenInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const paddingBottom = isKeyboardVisible
    ? KEYBOARD_PADDING_PX
    : Math.max(bottomPx, MIN_BOTTOM_PADDING_PX);

  return (
    <ScreenModal onClose={onClose}>
      <View className="flex-1 justify-end bg-backgroundDeep/70" style={{ paddingTop: topPx }}>
        <Pressable
          accessible={false}
          focusable={false}
          onPress={onClose}
          className="absolute inset-0"
        />
        <View className="shrink rounded-t-sheet border border-b-0 border-border bg-surface">
          <View className="flex-row items-center gap-3 px-5 pb-3 pt-4">
            <Text
              role="heading"
              variant="cardTitle"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              className="flex-1"
            >
              {title}
            </Text>
            <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
          </View>
          <DialogScrollView>
            <View className="gap-4 px-5" style={{ paddingBottom: footer ? 0 : paddingBottom }}>
              <IsOnSurfaceContext value>{children}</IsOnSurfaceContext>
            </View>
          </DialogScrollView>
          {footer ? (
            <View className="gap-2.5 px-5 pt-4" style={{ paddingBottom }}>
              {footer}
            </View>
          ) : null}
        </View>
      </View>
    </ScreenModal>
  );
}
