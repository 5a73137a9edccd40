<resources>
    <string name="app_name">PassiveIncome</string>
</resources>
