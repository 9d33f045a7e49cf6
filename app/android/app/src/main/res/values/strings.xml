<resources>
    <string name="app_name">Convention Companion</string>
</resources>
