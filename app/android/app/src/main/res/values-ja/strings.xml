<resources>
    <string name="app_name">イベントのおとも</string>
</resources>
