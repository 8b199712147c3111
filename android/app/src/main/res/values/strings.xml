<resources>
    <string name="app_name">Cropmark</string>
</resources>
