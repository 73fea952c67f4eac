<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/ink" />
  <foreground android:drawable="@drawable/ic_launcher_foreground" />
  <!-- A themed icon keeps only the shape, and the stitches are holes in it. -->
  <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
