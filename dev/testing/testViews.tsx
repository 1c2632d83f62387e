import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { CameraViewProps } from '../../src/services/Camera';
import type { DatePickerProps } from '../../src/services/DatePicker';
import type { FakeFileSystem } from '../fakes/FakeFileSystem';
import { createFakeJpeg } from '../fakes/FakeImageProcessor';

export const DATE_PICKER_TEST_ID = 'datePicker';

/** Exposes its props to `pickDateTime`. */
export function TestDatePicker(pickerProps: DatePickerProps) {
  return <View testID={DATE_PICKER_TEST_ID} {...pickerProps} />;
}

export function createTestCameraView(fileSystem: FakeFileSystem) {
  return function TestCameraView({ ref, onReady }: CameraViewProps) {
    useImperativeHandle(ref, () => ({
      capturePhoto: async () => fileSystem.writeTemporaryFile('capture.jpg', createFakeJpeg()),
    }));
    const reportReady = useEffectEvent(onReady);
    useEffect(() => reportReady(), []);
    return <View />;
  };
}
