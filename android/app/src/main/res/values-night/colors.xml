<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#FF8A50</color>
    <color name="background">#0D131C</color>
</resources>
