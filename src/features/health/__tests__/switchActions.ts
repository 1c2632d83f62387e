import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { runDeviceEvent } from '../../../../dev/testing/userActions';

// Testing Library's role query and toBeChecked recognize only the iOS switch.

export function setSwitchValue(label: string, value: boolean): Promise<void> {
  const control = screen.getByLabelText(label);
  return runDeviceEvent(() => fireEvent(control, 'valueChange', value));
}

export function getSwitchValue(label: string): unknown {
  return screen.getByLabelText(label).props[Platform.OS === 'android' ? 'on' : 'value'];
}
