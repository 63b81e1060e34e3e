<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#B9CCF2</color>
    <color name="ground">#0B0F17</color>
</resources>
