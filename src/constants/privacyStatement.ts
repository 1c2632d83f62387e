/**
 * Health Connect opens a native copy of this statement, in
 * android/app/src/main/res/values/privacy_statement.xml. `npm run check:native` compares the two.
 */
export const PRIVACY_STATEMENT: readonly { title: string; body: string }[] = [
  {
    title: 'Your data stays on this phone',
    body: 'Cloverpace has no account, server, ads or tracking. What you record is stored on this phone, and the app sends none of it anywhere.',
  },
  {
    title: 'Health data',
    body: 'With your permission, Cloverpace reads your step counts to show your progress, award blessing points and write your advice and reports. It reads no other health data and writes none back. You can turn access off at any time in your phone’s health settings.',
  },
  {
    title: 'Motion and location',
    body: 'The motion sensor counts your steps while the app is open and during workouts. Location measures distance during a run or a ride. Only distances and times are saved, never where you were.',
  },
  {
    title: 'Camera and photos',
    body: 'Cloverpace sees only the photos that you take or choose for your wardrobe. It keeps a smaller copy of each, without location details.',
  },
  {
    title: 'Backups and exports',
    body: 'Your phone’s own backup leaves Cloverpace out, so back up from Settings before you change phones. Your data leaves the app only in a file that you choose to share. These files are not encrypted, so keep them somewhere you trust.',
  },
  {
    title: 'Deleting your data',
    body: 'Your records are kept until you delete them. “Delete all data” in Settings removes every record and photo, and so does uninstalling the app. Files that you shared and the steps in your phone’s health app stay where they are.',
  },
];
