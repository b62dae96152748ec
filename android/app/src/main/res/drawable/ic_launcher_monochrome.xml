<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group
        android:pivotX="512"
        android:pivotY="540"
        android:scaleX="0.56"
        android:scaleY="0.56"
        android:translateY="-28">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M150 768H250L238 802H162ZM774 768H874L862 802H786Z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M104 740V702Q104 684 122 682C206 672 236 590 240 462A272 272 0 0 1 784 462C788 590 818 672 902 682Q920 684 920 702V740ZM512 254.0A208 208 0 0 1 512 670.0A208 208 0 0 1 512 254.0Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M98 730H926Q940 730 940 744V758Q940 772 926 772H98Q84 772 84 758V744Q84 730 98 730Z" />
        <path
            android:pathData="M512 320.0L512 284.0M654 462.0L690 462.0M512 604.0L512 640.0M370 462.0L334 462"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="20" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M402.6 388.2L476.8 418.5L521.9 468.7L458.4 445.6Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M647.3 340.2L562.8 438.3L503.1 470.0L540.8 414.0Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M512 440.0A22 22 0 0 1 512 484.0A22 22 0 0 1 512 440.0Z" />
    </group>
</vector>
