<resources>
    <style name="BaseAppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/brand_bright</item>
        <item name="android:colorBackgroundFloating">@color/surface_raised</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Visible until React Native draws its first frame. -->
        <item name="android:windowBackground">@drawable/launch_background</item>
    </style>

    <style name="AppTheme" parent="BaseAppTheme" />
</resources>
