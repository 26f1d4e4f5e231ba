<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <!-- The cleartext rule covers HTTP clients only, not the app's sockets. -->
    <base-config cleartextTrafficPermitted="false">
        <!-- From API 37 it is required of every host, which no private CA can satisfy. -->
        <certificateTransparency enabled="false" />
    </base-config>
</network-security-config>
