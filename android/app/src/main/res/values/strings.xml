<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Mantel</string>
    <string name="widget_small_label">Small clock</string>
    <string name="widget_medium_label">Medium clock</string>
    <string name="widget_large_label">Large clock</string>
    <string name="widget_extra_large_label">Extra-large clock</string>
    <string name="widget_lock_label">Lock screen clock</string>
    <string name="widget_description">Shows the design you chose for this size in Mantel.</string>
    <string name="widget_lock_description">Shows your lock screen design over your wallpaper.</string>
</resources>
