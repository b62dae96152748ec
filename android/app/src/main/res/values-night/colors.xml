<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#14110E</color>
    <color name="brass">#DDB366</color>
</resources>
