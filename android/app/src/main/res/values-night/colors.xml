<resources>
    <color name="app_action">#4DB5FF</color>
    <color name="app_background">#0B0F18</color>
    <color name="app_border">#262E40</color>
    <color name="app_card">#161C2A</color>
    <color name="app_secondary_text">#A3ABBD</color>
    <color name="app_text">#F5F7FF</color>
</resources>
