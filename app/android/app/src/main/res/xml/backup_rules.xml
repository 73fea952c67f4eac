<?xml version="1.0" encoding="utf-8"?>
<!-- Up to Android 11. Only what is named is backed up, so the token, downloads and traced photos are not. -->
<full-backup-content>
  <include domain="database" path="async-storage" />
  <include domain="file" path="fabricPictures" />
</full-backup-content>
