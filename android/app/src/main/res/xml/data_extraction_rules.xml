<?xml version="1.0" encoding="utf-8"?>
<!--
    From Android 12, allowBackup="false" disables cloud backups but not device-to-device transfers.
    A transfer would duplicate the write queue and copy a session without its Keystore key.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </device-transfer>
</data-extraction-rules>
