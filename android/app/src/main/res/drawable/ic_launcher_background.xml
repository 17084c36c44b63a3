<!-- assets/icon/background.svg -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient
    android:angle="315"
    android:centerColor="@color/brand"
    android:endColor="#022350"
    android:startColor="#0A4A94" />
</shape>
