<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F6F1E7</color>
    <color name="brass">#80591A</color>
    <color name="fallback_background">#14110E</color>
    <color name="fallback_foreground">#F1E9DA</color>
</resources>
