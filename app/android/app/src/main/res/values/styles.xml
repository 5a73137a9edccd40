<resources>
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:colorBackground">@color/page</item>
        <item name="android:windowLightStatusBar">true</item>
        <item name="colorAccent">@color/ink</item>
    </style>
</resources>
