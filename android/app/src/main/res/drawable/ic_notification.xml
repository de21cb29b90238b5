<!-- Derived from src/assets/images/app-icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-30" android:translateY="-29.5">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M32,42.5 V38.5 A4.5,4.5 0 0 1 36.5,34 H46.4 A4.5,4.5 0 0 1 49.6,35.3 L51.8,37.5 H71.5 A4.5,4.5 0 0 1 76,42 V42.5 A7.5,7.5 0 0 0 71,40.6 H37 A7.5,7.5 0 0 0 32,42.5 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M37,42.4 H71 A5,5 0 0 1 76,47.4 V68 A5,5 0 0 1 71,73 H37 A5,5 0 0 1 32,68 V47.4 A5,5 0 0 1 37,42.4 Z M45,51.3 A3.8,3.8 0 1 0 52.6,51.3 A3.8,3.8 0 1 0 45,51.3 Z M42,63.6 A6.8,6.8 0 0 1 55.6,63.6 V66.5 A1.5,1.5 0 0 1 54.1,68 H43.5 A1.5,1.5 0 0 1 42,66.5 Z M59,56.6 A2.8,2.8 0 1 0 64.6,56.6 A2.8,2.8 0 1 0 59,56.6 Z M57.4,65.3 A4.4,4.4 0 0 1 66.2,65.3 V66.5 A1.5,1.5 0 0 1 64.7,68 H58.9 A1.5,1.5 0 0 1 57.4,66.5 Z" />
    </group>
</vector>
