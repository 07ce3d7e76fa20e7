<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. Either rule is enough: two flags in one rule would both be required. -->
<full-backup-content>
    <include domain="file" path="mmkv" requireFlags="clientSideEncryption" />
    <include domain="file" path="mmkv" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
