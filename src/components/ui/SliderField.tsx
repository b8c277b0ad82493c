import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { LabelledValue } from './LabelledValue';

const SLIDER_STYLE = { height: 44 };

interface SliderFieldProps {
  label: string;
  valueText: string;
  value: number;
  /** The values that the slider stops at, in ascending order and evenly spaced on the track. */
  steps: number[];
  onChange: (value: number) => void;
  onSlidingComplete?: () => void;
}

export function SliderField({
  label,
  valueText,
  value,
  steps,
  onChange,
  onSlidingComplete,
}: SliderFieldProps): ReactElement {
  return (
    <View>
      <LabelledValue label={label} value={valueText} />
      <Slider
        aria-label={label}
        aria-valuetext={valueText}
        value={steps.findIndex((step) => step >= value)}
        maximumValue={steps.length - 1}
        step={1}
        tapToSeek
        thumbSize={22}
        thumbTintColor={COLORS.text}
        minimumTrackTintColor={COLORS.accent}
        maximumTrackTintColor={COLORS.border}
        style={SLIDER_STYLE}
        onValueChange={(stepIndex) => onChange(steps[Math.round(stepIndex)] ?? value)}
        onSlidingComplete={onSlidingComplete}
      />
    </View>
  );
}
