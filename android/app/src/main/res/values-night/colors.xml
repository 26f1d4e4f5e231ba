<resources>
    <color name="background">#0C0A09</color>
</resources>
