<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12. It names the same as backup_rules.xml. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="async-storage" />
    <include domain="file" path="fabricPictures" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="async-storage" />
    <include domain="file" path="fabricPictures" />
  </device-transfer>
</data-extraction-rules>
