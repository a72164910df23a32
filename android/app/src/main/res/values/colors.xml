<resources>
    <color name="app_background">#FBF6EE</color>
    <color name="app_primary">#C23B1B</color>
    <color name="ic_launcher_background">#C23B1B</color>
</resources>
