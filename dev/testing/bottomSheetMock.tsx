// The library's own mock leaves out the footer, which holds each sheet's primary action.
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';

export { View as BottomSheetFooter, ScrollView as BottomSheetScrollView } from 'react-native';

export default function BottomSheet({
  children,
  footerComponent: Footer,
}: PropsWithChildren<{ footerComponent: ComponentType }>): ReactElement {
  return (
    <>
      {children}
      <Footer />
    </>
  );
}
