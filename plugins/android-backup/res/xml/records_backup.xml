<?xml version="1.0" encoding="utf-8"?>
<!-- Before Android 9 a backup cannot be encrypted with the screen lock, so nothing goes into one. -->
<full-backup-content>
  <exclude domain="root" path="." />
  <exclude domain="file" path="." />
  <exclude domain="database" path="." />
  <exclude domain="sharedpref" path="." />
</full-backup-content>
