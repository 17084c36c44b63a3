<!-- assets/icon/mark.svg within the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="230"
  android:viewportHeight="230">
  <group
    android:translateX="65"
    android:translateY="65">
    <path
      android:pathData="M46,10.2 A40,40 0 1 0 89.8,54"
      android:strokeColor="#5EEAD4"
      android:strokeLineCap="round"
      android:strokeWidth="13" />
    <path
      android:pathData="M49,51 L88,12 M67,11 H89 V33"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="12" />
  </group>
</vector>
