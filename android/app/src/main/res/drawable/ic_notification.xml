<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:rotation="45"
        android:scaleX="0.0295"
        android:scaleY="0.0295"
        android:translateX="10.3"
        android:translateY="10.3">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M288.5 124A314 314 0 1 1 288.5 -124C308 -78 326 -46 378 -45C430 -44 474 -58 526 -58A58 58 0 0 1 526 58C474 58 430 44 378 45C326 46 308 78 288.5 124ZM503 0A23 23 0 1 0 549 0A23 23 0 1 0 503 0ZM-26 -214C41 -230 86 -192 125 -154C161 -118 221 -96 221 -22C221 41 178 67 156 115C132 170 91 218 19 214C-36 210 -62 180 -113 166C-180 146 -226 94 -216 26C-210 -19 -187 -43 -178 -89C-163 -158 -96 -197 -26 -214ZM-120 0A96 96 0 1 0 72 0A96 96 0 1 0 -120 0Z" />
    </group>
</vector>
