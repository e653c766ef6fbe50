<resources>
    <color name="app_accent">#34D399</color>
    <color name="app_background">#0A0E1A</color>
</resources>
