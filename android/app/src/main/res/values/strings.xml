<resources>
    <string name="app_name" translatable="false">Fallnah</string>
</resources>
