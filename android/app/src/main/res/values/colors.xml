<resources>
    <!-- These mirror the palette in src/theme/tokens.ts. -->
    <color name="canvas">#0F0318</color>
    <color name="surface_raised">#2A1745</color>
    <color name="brand_bright">#B366FF</color>
</resources>
