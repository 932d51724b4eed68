# The push relay. docs/gateways.md installs this file in /etc/frontbench-push, beside the two keys.

core:
  # The default is every interface, and the relay asks for no credential.
  address: "127.0.0.1"
  port: "8088"
  # Without this the relay reports no delivery failure, and the server retries none.
  sync: true
  # The server sends up to 40 pushes at a time, and each worker waits for FCM or APNs.
  worker_num: 40

android:
  enabled: true
  key_path: "/etc/frontbench-push/firebase.json"

# A school without an iOS app sets `enabled: false`, because the relay does not start without the key.
ios:
  enabled: true
  key_path: "/etc/frontbench-push/apns.p8"
  key_type: "p8"
  key_id: "YOUR_KEY_ID"
  team_id: "YOUR_TEAM_ID"
  # TestFlight and App Store builds use Apple's production service.
  production: true

log:
  format: "json"
  access_level: "warn"
  hide_token: true
  hide_messages: true
