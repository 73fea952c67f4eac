<resources>
  <color name="ink">#12142B</color>
  <color name="marigold">#F6B53C</color>
</resources>
