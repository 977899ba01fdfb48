<resources>
    <string name="app_name">Tallywave</string>
</resources>
