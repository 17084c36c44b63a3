<resources>
  <string name="app_name" translatable="false">Errand</string>
</resources>
