<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:translateY="3">
    <path android:fillColor="#daa520" android:pathData="M47.6,55 V32.5 L69.7,27.5 V51 H66.7 V34.4 L50.6,38 V55 Z" />
    <path android:fillColor="#daa520" android:pathData="M39.1,57.95 a6,4.4 -20 0 1 11.3,-4.1 a6,4.4 -20 0 1 -11.3,4.1 Z" />
    <path android:fillColor="#daa520" android:pathData="M58.2,53.95 a6,4.4 -20 0 1 11.3,-4.1 a6,4.4 -20 0 1 -11.3,4.1 Z" />
    <path android:fillColor="#7fd1d3" android:pathData="M33,67 H38 a3,3 0 0 1 0,6 H33 a3,3 0 0 1 0,-6 Z" />
    <path android:fillColor="#7fd1d3" android:pathData="M47,67 H57 a3,3 0 0 1 0,6 H47 a3,3 0 0 1 0,-6 Z" />
    <path android:fillColor="#ffffff" android:pathData="M66,67 H75 a3,3 0 0 1 0,6 H66 a3,3 0 0 1 0,-6 Z" />
  </group>
</vector>
