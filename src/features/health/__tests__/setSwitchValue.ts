import { fireEvent, screen } from '@testing-library/react-native';
import { runDeviceEvent } from '../../../../dev/testing/userActions';

export function setSwitchValue(name: string, value: boolean): Promise<void> {
  const control = screen.getByRole('switch', { name });
  return runDeviceEvent(() => fireEvent(control, 'valueChange', value));
}
