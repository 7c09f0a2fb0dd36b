# For MediaMTX 1.17.1. Later versions enable further listeners by default.
logLevel: info

# An encoder keeps its connection through a shorter outage. The worker does not wait for this
# timeout to start the slate, and RTMP publishing fails with a value of 2 s or less.
readTimeout: 10s
# In packets. The queue holds the feed while a worker's ffmpeg starts.
writeQueueSize: 4096

# The API authorizes every action: publishing, reading and the control API.
authMethod: http
authHTTPAddress: http://127.0.0.1:4000/internal/ingest-access
authHTTPExclude: []

api: true
apiAddress: 127.0.0.1:9997
apiAllowOrigins: []

rtmp: true
rtmpAddress: :1935

srt: true
srtAddress: :8890

rtsp: false
hls: false
webrtc: false
playback: false
metrics: false
pprof: false

paths:
  '~^live/[0-9a-f-]{36}$':
    # A reconnecting or backup encoder replaces the current one at once.
    overridePublisher: true
