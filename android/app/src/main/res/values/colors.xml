<resources>
    <color name="accent">#0B62E0</color>
    <color name="icon_background">#0B62E0</color>
    <color name="window_background">#F2F2F6</color>
</resources>
