<resources>
    <color name="app_action">#006BCE</color>
    <color name="app_background">#F6F7FB</color>
    <color name="app_border">#E3E6EE</color>
    <color name="app_card">#FFFFFF</color>
    <color name="app_secondary_text">#606779</color>
    <color name="app_text">#0B1220</color>
</resources>
