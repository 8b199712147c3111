<resources>
    <color name="page">#101216</color>
</resources>
