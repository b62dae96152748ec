<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group
        android:pivotX="512"
        android:pivotY="496"
        android:scaleX="1.1"
        android:scaleY="1.1"
        android:translateY="16">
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
            android:pathData="M428 404L512 462L608 376"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="60" />
    </group>
</vector>
