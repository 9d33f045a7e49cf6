<resources>
    <string name="app_name">คู่หูงานคอนเวนชัน</string>
</resources>
