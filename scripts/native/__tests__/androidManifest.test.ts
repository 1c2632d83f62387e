import { listReleasePermissions, readManifest, readResource } from '../androidProject';
import { readProjectFile } from '../project';

const { application } = readManifest('main');

it('merges only the permissions in use into a release, without INTERNET', () => {
  expect(listReleasePermissions()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACTIVITY_RECOGNITION',
    'android.permission.CAMERA',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_HEALTH',
    'android.permission.FOREGROUND_SERVICE_LOCATION',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
    'android.permission.health.READ_STEPS',
  ]);
});

it('disables backup', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
    fullBackupContent: 'false',
  });
});

it.each(['cloud-backup', 'device-transfer'])('excludes each storage domain from %s', mode => {
  const rules = readResource('xml/data_extraction_rules.xml')['data-extraction-rules'];

  expect(rules?.[mode]).toEqual({
    exclude: [
      { domain: 'root', path: '.' },
      { domain: 'file', path: '.' },
      { domain: 'database', path: '.' },
      { domain: 'sharedpref', path: '.' },
      { domain: 'external', path: '.' },
    ],
  });
});

it('replaces the foreground service type with health and location', () => {
  expect(application.service).toEqual([
    {
      name: 'app.notifee.core.ForegroundService',
      exported: 'false',
      foregroundServiceType: 'health|location',
      replace: 'android:foregroundServiceType',
    },
  ]);
});

it('routes the Health Connect rationale intent to the privacy statement', () => {
  expect(application.activity).toContainEqual({
    name: '.PrivacyStatementActivity',
    exported: 'true',
    'intent-filter': { action: { name: 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } },
  });
});

it('routes the permission usage intent of Android 14 to the privacy statement', () => {
  expect(application['activity-alias']).toContainEqual({
    name: '.ViewPermissionUsageActivity',
    exported: 'true',
    permission: 'android.permission.START_VIEW_PERMISSION_USAGE',
    targetActivity: '.PrivacyStatementActivity',
    'intent-filter': {
      action: { name: 'android.intent.action.VIEW_PERMISSION_USAGE' },
      category: { name: 'android.intent.category.HEALTH_PERMISSIONS' },
    },
  });
});

it('locks MainActivity to portrait', () => {
  expect(application.activity).toContainEqual(
    expect.objectContaining({ name: '.MainActivity', screenOrientation: 'portrait' }),
  );
});

it.each([application, ...application.activity])('has a Kotlin class for $name', ({ name }) => {
  const className = name.slice(1);

  expect(readProjectFile(`android/app/src/main/java/com/cloverpace/${className}.kt`)).toContain(
    `class ${className} `,
  );
});
