<resources>
  <color name="splashscreen_background">#003470</color>
  <color name="iconBackground">#ffffff</color>
  <color name="colorPrimary">#023c69</color>
  <color name="notification_icon_color">#003470</color>
</resources>