import { type PropsWithChildren, type ReactElement, useEffect, useRef, useState } from 'react';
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
  const [visibleHeightPx, setVisibleHeightPx] = useState(Infinity);
  const [contentHeightPx, setContentHeightPx] = useState(0);
  // The two heights are rounded to the pixel grid separately.
  const isOverflowing = contentHeightPx > visibleHeightPx + 1;

  useEffect(() => {
    function scrollToFocusedField(): void {
      const field = TextInput.State.currentlyFocusedInput();
      if (!field || !contentRef.current) return;
      field.measureLayout(contentRef.current, (_leftPx, topPx, _widthPx, heightPx) => {
        const hiddenHeightPx = topPx + heightPx + FIELD_MARGIN_PX - visibleHeightPx;
        if (hiddenHeightPx > 0) scrollViewRef.current?.scrollTo({ y: hiddenHeightPx });
      });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedField);
    return () => subscription.remove();
  }, [visibleHeightPx]);

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setVisibleHeightPx(nativeEvent.layout.height)}
        onContentSizeChange={(_widthPx, heightPx) => setContentHeightPx(heightPx)}
      >
        <View ref={contentRef}>{children}</View>
      </ScrollView>
      {isOverflowing && <View role="separator" className="-mt-px h-px bg-border" />}
    </>
  );
}
