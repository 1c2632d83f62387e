<resources>
    <style name="Theme.Cloverpace" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/app_action</item>
        <item name="android:windowBackground">@color/app_background</item>
        <!-- Inputs draw their own background. AppCompat's underline drawable can crash TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Cloverpace.Splash" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/app_background</item>
        <item name="bootSplashLogo">@drawable/splash_logo</item>
        <item name="postBootSplashTheme">@style/Theme.Cloverpace</item>
    </style>
</resources>
