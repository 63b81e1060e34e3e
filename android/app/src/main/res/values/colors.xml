<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#14233F</color>
    <color name="ground">#F2F4F7</color>
</resources>
