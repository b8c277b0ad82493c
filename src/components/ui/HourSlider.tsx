import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { HourCells, type HourCellsProps } from './HourStrip';

/** A vertical drag is left to the enclosing sheet. */
const DRAG_THRESHOLD_PX: [number, number] = [-8, 8];
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface HourSliderProps extends Omit<HourCellsProps, 'highlightedIndex'> {
  accessibilityLabel: string;
  valueText: string;
  /** The cell that contains the value. */
  valueIndex: number;
  /** False when the colour of that cell does not hold for the value. */
  isValueHighlighted: boolean;
  onChange: (startMs: number) => void;
}

/** An hour strip as one control: a tap, a drag or a screen reader's adjustment selects an hour. */
export function HourSlider({
  accessibilityLabel,
  valueText,
  valueIndex,
  isValueHighlighted,
  cells,
  onChange,
  ...cellsProps
}: HourSliderProps): ReactElement {
  const [widthPx, setWidthPx] = useState(0);

  function selectCell(index: number): void {
    const cell = cells[Math.min(Math.max(index, 0), cells.length - 1)];
    const isSelected = isValueHighlighted && cell === cells[valueIndex];
    if (cell && !isSelected) onChange(cell.startMs);
  }

  function selectTouchedCell({ x }: { x: number }): void {
    selectCell(Math.floor((x / widthPx) * cells.length));
  }

  function selectAdjacentCell({ nativeEvent }: AccessibilityActionEvent): void {
    selectCell(valueIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(DRAG_THRESHOLD_PX)
    .failOffsetY(DRAG_THRESHOLD_PX)
    .onUpdate(selectTouchedCell);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD_PX[1])
    .onStart(selectTouchedCell);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={selectAdjacentCell}
        onLayout={({ nativeEvent }) => setWidthPx(nativeEvent.layout.width)}
        className="min-h-11 pt-1"
      >
        <HourCells
          cells={cells}
          {...cellsProps}
          highlightedIndex={isValueHighlighted ? valueIndex : undefined}
        />
      </View>
    </GestureDetector>
  );
}
