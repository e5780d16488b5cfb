<resources>
    <color name="accent">#5AA2FF</color>
    <color name="window_background">#000000</color>
</resources>
