<!-- assets/icon/mark.svg at 112 dp, as on iOS. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="256"
  android:viewportHeight="256">
  <group
    android:translateX="78"
    android:translateY="78">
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
