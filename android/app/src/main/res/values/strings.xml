<resources>
    <string name="app_name">SuspensionCalculator</string>
</resources>
