<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">UPI Autopay</string>
    <string name="title_activity_main">UPI Autopay</string>
    <string name="package_name" translatable="false">in.upiautopay.collect</string>
    <string name="custom_url_scheme" translatable="false">in.upiautopay.collect</string>
</resources>
