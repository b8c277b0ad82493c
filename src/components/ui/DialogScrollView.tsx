import { type PropsWithChildren, type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

/** Leaves room for the field's hint or error. */
const FIELD_MARGIN_PX = 32;

/**
 * Scrolls to the focused field once the keyboard has shrunk the dialog, which iOS does not do.
 * KeyboardAwareScrollView would add the keyboard's height a second time.
 */
export function DialogScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const visibleHeightPxRef = useRef(0);

  useEffect(() => {
    function scrollToFocusedField(): void {
      const field = TextInput.State.currentlyFocusedInput();
      if (!field || !contentRef.current) return;
      field.measureLayout(contentRef.current, (_leftPx, topPx, _widthPx, heightPx) => {
        const hiddenHeightPx = topPx + heightPx + FIELD_MARGIN_PX - visibleHeightPxRef.current;
        if (hiddenHeightPx > 0) scrollViewRef.current?.scrollTo({ y: hiddenHeightPx });
      });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedField);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        visibleHeightPxRef.current = nativeEvent.layout.height;
      }}
    >
      <View ref={contentRef}>{children}</View>
    </ScrollView>
  );
}
