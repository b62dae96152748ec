<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The launch screen is windowBackground, over which Android 12 and later draw the app icon. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="colorAccent">@color/brass</item>
    </style>
</resources>
