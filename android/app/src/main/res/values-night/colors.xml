<resources>
    <color name="primary">#8FA5FF</color>
</resources>
