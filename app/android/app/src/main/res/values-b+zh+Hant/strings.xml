<resources>
    <string name="app_name">展會助手</string>
</resources>
