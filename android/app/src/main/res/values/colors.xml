<resources>
  <color name="brand">#003470</color>
  <color name="app_primary">#003470</color>
  <color name="app_background">#F5F7FB</color>
</resources>
