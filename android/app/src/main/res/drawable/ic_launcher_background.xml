<!-- Derived from src/assets/images/app-icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0 H108 V108 H0 Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endColor="#141938"
                android:endX="78"
                android:endY="96"
                android:startColor="#2F4BC0"
                android:startX="30"
                android:startY="18"
                android:type="linear" />
        </aapt:attr>
    </path>
</vector>
