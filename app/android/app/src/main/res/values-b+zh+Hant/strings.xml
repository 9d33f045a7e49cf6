<resources>
    <string name="app_name">展會夥伴</string>
</resources>
