<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup does not stop a transfer to a new phone. Songs and set lists may go
     along; share passwords may not, and could not be decrypted there. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="sharedpref" path="SecureStore.xml" />
  </cloud-backup>
  <device-transfer>
    <exclude domain="sharedpref" path="SecureStore.xml" />
  </device-transfer>
</data-extraction-rules>
