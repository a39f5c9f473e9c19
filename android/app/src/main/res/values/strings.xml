<resources>
    <string name="app_name">Lampstep</string>
</resources>
