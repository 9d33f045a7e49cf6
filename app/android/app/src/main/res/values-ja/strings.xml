<resources>
    <string name="app_name">コンベンションガイド</string>
</resources>
