<resources>
    <string name="app_name">Cloverpace</string>
</resources>
