<resources>
  <color name="splashscreen_background">#1A1A2E</color>
</resources>