<resources xmlns:tools="http://schemas.android.com/tools">

    <!-- The app is indigo by day and by night, so the system bars keep light icons. -->
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/indigo</item>
        <item name="android:statusBarColor">@color/indigo</item>
        <item name="android:navigationBarColor">@color/indigo</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/indigo</item>
    </style>

</resources>
