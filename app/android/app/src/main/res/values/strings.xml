<resources>
  <string name="app_name">Pressleaf</string>
</resources>
