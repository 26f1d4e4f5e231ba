<resources>
    <string name="app_name">Keyloupe</string>
</resources>
