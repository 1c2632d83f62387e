<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="privacy_title">Your privacy</string>
    <string name="privacy_close">Close</string>

    <!-- Both arrays must equal PRIVACY_STATEMENT in src/constants/privacyStatement.ts. -->
    <string-array name="privacy_section_titles">
        <item>Your data stays on this phone</item>
        <item>Health data</item>
        <item>Motion and location</item>
        <item>Camera and photos</item>
        <item>Backups and exports</item>
        <item>Deleting your data</item>
    </string-array>

    <string-array name="privacy_section_bodies">
        <item>Cloverpace has no account, server, ads or tracking. What you record is stored on this phone, and the app sends none of it anywhere.</item>
        <item>With your permission, Cloverpace reads your step counts to show your progress, award blessing points and write your advice and reports. It reads no other health data and writes none back. You can turn access off at any time in your phone’s health settings.</item>
        <item>The motion sensor counts your steps while the app is open and during workouts. Location measures distance during a run or a ride. Only distances and times are saved, never where you were.</item>
        <item>Cloverpace sees only the photos that you take or choose for your wardrobe. It keeps a smaller copy of each, without location details.</item>
        <item>Your phone’s own backup leaves Cloverpace out, so back up from Settings before you change phones. Your data leaves the app only in a file that you choose to share. These files are not encrypted, so keep them somewhere you trust.</item>
        <item>Your records are kept until you delete them. “Delete all data” in Settings removes every record and photo, and so does uninstalling the app. Files that you shared and the steps in your phone’s health app stay where they are.</item>
    </string-array>
</resources>
