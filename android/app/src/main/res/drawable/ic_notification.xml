<?xml version="1.0" encoding="utf-8"?>
<!-- Android uses only the alpha channel. JavaScript refers to this file by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <group android:translateX="-6.5" android:translateY="-6">
        <path
            android:pathData="M18,19v26M26.5,18q2.5,14 0,28M34.5,17q5.5,15 0,30M42.5,16q9,16 0,32M11,41L54,23"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>
