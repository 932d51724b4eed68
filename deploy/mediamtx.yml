# MediaMTX for Frontbench: WHIP, WHEP and RTMP in, RTSP out to FFmpeg. The backend creates the paths.
#
# Start it with two environment variables:
#   MTX_WEBRTCADDITIONALHOSTS  the server's public IP address; its own host name may resolve to 127.0.1.1
#   MTX_MOQ=no                 closes the MoQ listeners of newer versions; 1.17 would reject the key in this file

logLevel: warn

authMethod: http
authHTTPAddress: http://127.0.0.1:4000/media/authorize
authHTTPExclude:
  - action: api

api: true
apiAddress: 127.0.0.1:9997

rtspAddress: 127.0.0.1:8554
rtspTransports: [tcp]

rtmpAddress: :1935

# Signalling passes through the backend, so only the ICE port is public. TCP serves networks that block UDP.
webrtcAddress: 127.0.0.1:8889
webrtcLocalUDPAddress: :8189
webrtcLocalTCPAddress: :8189
webrtcIPsFromInterfaces: false
webrtcAdditionalHosts: [127.0.0.1]
webrtcICEServers2: []
# A slow phone's first video frame can follow its audio by more than the default of 2 s.
webrtcTrackGatherTimeout: 5s

hls: false
srt: false
