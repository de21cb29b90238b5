<resources>
    <color name="launch_background">#12142A</color>
    <color name="primary">#2F4BC0</color>
</resources>
