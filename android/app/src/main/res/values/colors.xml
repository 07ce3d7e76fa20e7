<resources>
    <color name="icon_background">#15191C</color>
</resources>
