<resources>
    <string name="app_name">Sautéday</string>
</resources>
