<resources>
    <string name="app_name">Rollmap</string>
</resources>
