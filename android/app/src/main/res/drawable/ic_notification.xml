<!-- assets/icon/mark.svg in white. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group
    android:translateX="4"
    android:translateY="4">
    <path
      android:pathData="M46,10.2 A40,40 0 1 0 89.8,54"
      android:strokeColor="#FFFFFF"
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
