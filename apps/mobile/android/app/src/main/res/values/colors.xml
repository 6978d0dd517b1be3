<resources>
  <color name="splashscreen_background">#FAFAFA</color>
  <color name="iconBackground">#006B7A</color>
  <color name="colorPrimary">#006B7A</color>
</resources>