<resources>
    <string name="app_name">คู่หูคอนเวนชัน</string>
</resources>
