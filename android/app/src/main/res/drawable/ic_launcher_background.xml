<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <path
        android:pathData="M0 0H1024V1024H0Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="radial"
                android:centerX="512"
                android:centerY="470"
                android:gradientRadius="400">
                <item android:color="#4A3618" android:offset="0" />
                <item android:color="#2B2013" android:offset="0.5" />
                <item android:color="#14110E" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
</vector>
