<resources>
    <string name="app_name">Tallydock</string>
</resources>
