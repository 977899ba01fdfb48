<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#C2410C</color>
    <color name="background">#F3F6FA</color>
    <color name="logo_background">#C2410C</color>
</resources>
