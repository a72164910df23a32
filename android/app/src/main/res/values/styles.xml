<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/app_primary</item>
        <item name="colorAccent">@color/app_primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Also the background of the system splash screen on Android 12 and later. -->
        <item name="android:windowBackground">@color/app_background</item>
    </style>
</resources>
