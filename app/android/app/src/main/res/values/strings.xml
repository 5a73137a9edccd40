<resources>
    <string name="app_name">Passive Income</string>
</resources>
