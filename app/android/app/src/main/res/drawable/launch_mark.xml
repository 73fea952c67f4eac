<!-- Drawn by scripts/drawIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp" android:height="288dp" android:viewportWidth="288" android:viewportHeight="288">
  <group android:scaleX="1.2" android:scaleY="1.2" android:translateX="84" android:translateY="84">
    <path android:fillColor="#F6B53C" android:fillType="evenOdd" android:pathData="M88 6C79 14 65 14.5 51 18C29 23.5 17 38 17 55C17 62 18.8 68 22 72.8C18 78 14.5 83.8 11.6 90A2.7 2.7 0 0 0 16.5 92.3C19.1 86.6 22.3 81.4 26 76.6C31 80.8 38 83 46 83C72 83 88 62 90 34C90.7 24 90 14 88 6ZM31.3 70L36.7 64.9A2.3 2.3 0 0 0 33.6 61.5L28.1 66.6A2.3 2.3 0 0 0 31.3 70ZM43.3 59.4L49.1 54.7A2.3 2.3 0 0 0 46.2 51.1L40.4 55.8A2.3 2.3 0 0 0 43.3 59.4ZM55.9 49.1L61.5 44.1A2.3 2.3 0 0 0 58.5 40.7L52.8 45.7A2.3 2.3 0 0 0 55.9 49.1ZM67.9 38L73.1 32.4A2.3 2.3 0 0 0 69.7 29.3L64.6 34.8A2.3 2.3 0 0 0 67.9 38Z" />
  </group>
</vector>
