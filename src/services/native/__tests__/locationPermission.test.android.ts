import '../../../../dev/testing/nativeModules/fileSystemModule';
import { androidPermissionsModule } from '../../../../dev/testing/nativeModules/locationModules';
import { createLocationSource } from '../createLocationSource';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

const { checkPermission, requestMultiplePermissions } = androidPermissionsModule;

it('returns "undetermined" before a request', async () => {
  expect(await createLocationSource().getPermission()).toBe('undetermined');
});

it('requests fine and coarse location together', async () => {
  await createLocationSource().requestPermission();

  expect(requestMultiplePermissions).toHaveBeenCalledWith([FINE_LOCATION, COARSE_LOCATION]);
});

it.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'granted'],
  ['denied', 'denied', 'denied'],
  ['never_ask_again', 'never_ask_again', 'denied'],
])('maps fine "%s" and coarse "%s" to "%s"', async (fineResult, coarseResult, expectedStatus) => {
  requestMultiplePermissions.mockResolvedValue({
    [FINE_LOCATION]: fineResult,
    [COARSE_LOCATION]: coarseResult,
  });

  expect(await createLocationSource().requestPermission()).toBe(expectedStatus);
});

it('does not prompt again after a grant', async () => {
  checkPermission.mockResolvedValue(true);

  expect(await createLocationSource().requestPermission()).toBe('granted');
  expect(requestMultiplePermissions).not.toHaveBeenCalled();
});
