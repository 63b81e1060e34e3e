<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">UPI ऑटोपे</string>
    <string name="title_activity_main">UPI ऑटोपे</string>
</resources>
