<resources>
    <color name="icon_background">#15191C</color>
    <color name="navigation_bar_light">#E6FFFFFF</color>
    <color name="navigation_bar_dark">#801B1B1B</color>
</resources>
