<resources>
    <color name="page_background">#F4FCFD</color>
    <color name="primary">#0E7490</color>
</resources>
