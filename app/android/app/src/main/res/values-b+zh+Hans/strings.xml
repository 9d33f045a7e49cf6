<resources>
    <string name="app_name">展会伙伴</string>
</resources>
