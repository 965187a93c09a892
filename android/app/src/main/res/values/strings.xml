<resources>
    <string name="app_name">Playlode</string>
</resources>
