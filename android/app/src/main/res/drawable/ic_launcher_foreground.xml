<?xml version="1.0" encoding="utf-8"?>
<!-- The logo's 64-unit grid fills the 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path
            android:pathData="M18,19v26M26.5,18q2.5,14 0,28M34.5,17q5.5,15 0,30M42.5,16q9,16 0,32M11,41L54,23"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.6" />
    </group>
</vector>
