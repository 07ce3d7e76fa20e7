<resources>
    <string name="app_name">Suspension Calculator</string>
</resources>
