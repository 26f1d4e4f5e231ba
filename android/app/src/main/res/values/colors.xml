<resources>
    <color name="accent">#FBBF24</color>
    <color name="background">#FAFAF9</color>
</resources>
