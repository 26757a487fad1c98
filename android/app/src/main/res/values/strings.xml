<resources>
  <string name="app_name">Midi Backing Track Player</string>
</resources>
