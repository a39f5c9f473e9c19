<resources>
    <color name="indigo">#2B2178</color>
</resources>
