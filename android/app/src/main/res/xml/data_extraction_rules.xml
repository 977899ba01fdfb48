<?xml version="1.0" encoding="utf-8"?>
<!--
  A new phone gets its data by signing in. A copy would hold a token that it cannot decrypt and an
  outbox that belongs to the old phone. From Android 12, allowBackup does not stop a transfer.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
