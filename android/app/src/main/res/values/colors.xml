<resources>
    <color name="ink">#16181d</color>
    <color name="magenta">#d6117e</color>
    <color name="page">#f7f6f2</color>
</resources>
