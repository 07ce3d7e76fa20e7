<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. How a second flag or rule would combine with this one is unverified, so there is none. -->
<full-backup-content>
    <include domain="file" path="mmkv" requireFlags="clientSideEncryption" />
</full-backup-content>
