import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBackButton } from '../../hooks/useBackButton';
import {
  closeSheets,
  popSheet,
  setSheetExpanded,
  useMapSheetStore,
} from '../../store/mapSheetStore';
import { IconButton } from '../ui/IconButton';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { useScreenInsets } from '../ui/useScreenInsets';
import { SampleDataBadge } from './SampleDataBadge';

interface MapSheetFrameProps extends Omit<
  SheetProps,
  'isExpanded' | 'onExpandedChange' | 'onClose'
> {
  /** Floats over the map, opposite the close button. */
  tools?: ReactNode;
}

export function MapSheetFrame({ tools, ...sheetProps }: MapSheetFrameProps): ReactElement {
  const { t } = useTranslation();
  const { topPx } = useScreenInsets();
  const { sheets, isExpanded } = useMapSheetStore();
  const canGoBack = sheets.length > 1;
  useBackButton(popSheet);

  return (
    <>
      <View pointerEvents="box-none" className="absolute inset-x-4 gap-2" style={{ top: topPx }}>
        <View pointerEvents="box-none" className="flex-row items-center justify-between">
          <IconButton
            icon={canGoBack ? 'chevron-back' : 'close'}
            accessibilityLabel={canGoBack ? t('common.back') : t('common.close')}
            onPress={popSheet}
          />
          {tools}
        </View>
        <SampleDataBadge />
      </View>
      <Sheet
        {...sheetProps}
        isExpanded={isExpanded}
        onExpandedChange={setSheetExpanded}
        onClose={closeSheets}
      />
    </>
  );
}
