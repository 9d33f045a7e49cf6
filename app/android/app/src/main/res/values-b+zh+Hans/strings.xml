<resources>
    <string name="app_name">展会助手</string>
</resources>
