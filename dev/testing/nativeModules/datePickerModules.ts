import { createMethodStub, installNativeModule } from './installNativeModule';

/** By default the Android dialog stays open, so `open` never settles. */
function installDialogModule(name: string) {
  return installNativeModule(name, {
    open: createMethodStub(() => new Promise<object>(() => undefined)),
    dismiss: createMethodStub(async () => true),
  });
}

export const datePickerModule = installDialogModule('RNCDatePicker');
export const timePickerModule = installDialogModule('RNCTimePicker');

installDialogModule('RNCMaterialDatePicker');
installDialogModule('RNCMaterialTimePicker');
