import { View } from 'react-native';

import type { DateTimePickerProps } from '../../src/platform/adapters';

/**
 * Tests find it by its test ID, then call `fireEvent(picker, 'confirm', date)` or
 * `fireEvent(picker, 'cancel')`. The value and its limits are in `picker.props`.
 */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" accessibilityLabel={props.title} {...props} />;
}
