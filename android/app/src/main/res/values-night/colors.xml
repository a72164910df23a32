<resources>
    <color name="app_background">#191411</color>
    <color name="app_primary">#FF8A66</color>
</resources>
