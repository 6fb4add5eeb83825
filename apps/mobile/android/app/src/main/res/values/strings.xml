<resources>
    <string name="app_name">Facewise</string>
</resources>
