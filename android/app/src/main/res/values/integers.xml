<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The system's periodic update schedules the minute alarm again if it was lost. -->
    <integer name="widget_recovery_period_ms">1800000</integer>
</resources>
