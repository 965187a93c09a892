<resources>
    <!-- Android 12 shows its own splash screen first; this makes it match launch_background. -->
    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:windowSplashScreenBackground">@color/canvas</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
    </style>
</resources>
