<resources>
    <color name="app_accent">#047857</color>
    <color name="app_background">#FAFAFA</color>
</resources>
