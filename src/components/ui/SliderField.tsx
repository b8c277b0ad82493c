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
  minimumValue: number;
  maximumValue: number;
  onChange: (value: number) => void;
  onSlidingComplete?: () => void;
}

/** A labelled slider over whole numbers. */
export function SliderField({
  label,
  valueText,
  onChange,
  ...sliderProps
}: SliderFieldProps): ReactElement {
  return (
    <View>
      <LabelledValue label={label} value={valueText} />
      <Slider
        aria-label={label}
        aria-valuetext={valueText}
        step={1}
        tapToSeek
        thumbSize={22}
        thumbTintColor={COLORS.text}
        minimumTrackTintColor={COLORS.accent}
        maximumTrackTintColor={COLORS.border}
        style={SLIDER_STYLE}
        onValueChange={onChange}
        {...sliderProps}
      />
    </View>
  );
}
