<resources>
  <color name="app_primary">#9CC2FF</color>
  <color name="app_background">#0A1120</color>
</resources>
