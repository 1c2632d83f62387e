import '../../../../dev/testing/nativeModules/fileSystemModule';
import { locationModule } from '../../../../dev/testing/nativeModules/locationModules';
import { createLocationSource } from '../createLocationSource';

it('returns "undetermined" without showing the prompt', async () => {
  expect(await createLocationSource().getPermission()).toBe('undetermined');
  expect(locationModule.requestAuthorization).not.toHaveBeenCalled();
});

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['disabled', 'unavailable'],
  ['restricted', 'unavailable'],
])('maps the authorization "%s" to "%s"', async (authorization, expectedStatus) => {
  locationModule.isAuthorizationDetermined.mockResolvedValue(true);
  locationModule.requestAuthorization.mockResolvedValue(authorization);

  expect(await createLocationSource().getPermission()).toBe(expectedStatus);
});

it('requests location only while the app is in use', async () => {
  expect(await createLocationSource().requestPermission()).toBe('granted');
  expect(locationModule.requestAuthorization).toHaveBeenCalledWith('whenInUse');
});
