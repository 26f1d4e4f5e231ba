<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <!-- As in the main configuration, except that Metro is reached over HTTP. -->
    <base-config cleartextTrafficPermitted="true">
        <certificateTransparency enabled="false" />
    </base-config>
</network-security-config>
