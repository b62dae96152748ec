<?xml version="1.0" encoding="utf-8"?>
<!-- The artwork of scripts/buildIcons.ts, scaled to the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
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
            android:pathData="M150 768H250L238 802H162ZM774 768H874L862 802H786Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startX="0"
                    android:startY="768"
                    android:endX="0"
                    android:endY="802">
                    <item android:color="#4F350F" android:offset="0" />
                    <item android:color="#B88A3E" android:offset="1" />
                </gradient>
            </aapt:attr>
        </path>
        <path
            android:pathData="M104 730V702Q104 684 122 682C206 672 236 590 240 462A272 272 0 0 1 784 462C788 590 818 672 902 682Q920 684 920 702V730Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startX="0"
                    android:startY="190"
                    android:endX="0"
                    android:endY="730">
                    <item android:color="#F8E2AB" android:offset="0" />
                    <item android:color="#DDB366" android:offset="0.33" />
                    <item android:color="#C4964A" android:offset="0.67" />
                    <item android:color="#96692A" android:offset="1" />
                </gradient>
            </aapt:attr>
        </path>
        <path
            android:pathData="M98 730H926Q940 730 940 744V758Q940 772 926 772H98Q84 772 84 758V744Q84 730 98 730Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startX="0"
                    android:startY="730"
                    android:endX="0"
                    android:endY="772">
                    <item android:color="#FBE9BB" android:offset="0" />
                    <item android:color="#D2A555" android:offset="0.5" />
                    <item android:color="#80591A" android:offset="1" />
                </gradient>
            </aapt:attr>
        </path>
        <path
            android:pathData="M512 228.0A234 234 0 0 1 512 696.0A234 234 0 0 1 512 228.0Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startX="0"
                    android:startY="228"
                    android:endX="0"
                    android:endY="696">
                    <item android:color="#8A6120" android:offset="0" />
                    <item android:color="#A87A34" android:offset="0.5" />
                    <item android:color="#EBC880" android:offset="1" />
                </gradient>
            </aapt:attr>
        </path>
        <path
            android:pathData="M512 236.0A226 226 0 0 1 512 688.0A226 226 0 0 1 512 236.0Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startX="0"
                    android:startY="236"
                    android:endX="0"
                    android:endY="688">
                    <item android:color="#FFF1CB" android:offset="0" />
                    <item android:color="#C4964A" android:offset="0.5" />
                    <item android:color="#6B4813" android:offset="1" />
                </gradient>
            </aapt:attr>
        </path>
        <path
            android:pathData="M512 254.0A208 208 0 0 1 512 670.0A208 208 0 0 1 512 254.0Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startX="0"
                    android:startY="254"
                    android:endX="0"
                    android:endY="670">
                    <item android:color="#4F350F" android:offset="0" />
                    <item android:color="#B88A3E" android:offset="1" />
                </gradient>
            </aapt:attr>
        </path>
        <path
            android:pathData="M512 260.0A202 202 0 0 1 512 664.0A202 202 0 0 1 512 260.0Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startX="0"
                    android:startY="260"
                    android:endX="0"
                    android:endY="664">
                    <item android:color="#E6D9BF" android:offset="0" />
                    <item android:color="#FBF5E6" android:offset="0.5" />
                    <item android:color="#FFFCF5" android:offset="1" />
                </gradient>
            </aapt:attr>
        </path>
        <path
            android:pathData="M512 320.0L512 284.0M654 462.0L690 462.0M512 604.0L512 640.0M370 462.0L334 462"
            android:strokeColor="#211C15"
            android:strokeWidth="15" />
        <path
            android:pathData="M592 323.4L601 307.8M650.6 382.0L666.2 373.0M650.6 542.0L666.2 551.0M592 600.6L601 616.2M432 600.6L423 616.2M373.4 542.0L357.8 551.0M373.4 382.0L357.8 373.0M432 323.4L423 307.8"
            android:strokeColor="#80591A"
            android:strokeWidth="9" />
        <path
            android:fillColor="#211C15"
            android:pathData="M402.6 388.2L476.8 418.5L521.9 468.7L458.4 445.6Z" />
        <path
            android:fillColor="#211C15"
            android:pathData="M647.3 340.2L562.8 438.3L503.1 470.0L540.8 414.0Z" />
        <path
            android:fillColor="#211C15"
            android:pathData="M512 440.0A22 22 0 0 1 512 484.0A22 22 0 0 1 512 440.0Z" />
        <path
            android:pathData="M512 452.0A10 10 0 0 1 512 472.0A10 10 0 0 1 512 452.0Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startX="0"
                    android:startY="452"
                    android:endX="0"
                    android:endY="472">
                    <item android:color="#F8E2AB" android:offset="0" />
                    <item android:color="#B88A3E" android:offset="1" />
                </gradient>
            </aapt:attr>
        </path>
    </group>
</vector>
