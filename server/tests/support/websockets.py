import json

import websocket


class RawSocket:
    """A Socket.IO client over a real WebSocket, which reads only when it is told to."""

    def __init__(self, port, **options):
        url = f"ws://127.0.0.1:{port}/socket.io/?EIO=4&transport=websocket"
        self.websocket = websocket.create_connection(
            url, timeout=60, skip_utf8_validation=True, **options
        )

    def authenticate(self, token):
        """Return the server's answer to the handshake."""
        self.websocket.send(f"40{json.dumps({'token': token})}")
        return json.loads(self.read_packet(("40", "44"))[2:])

    def call(self, event_name, payload):
        self.websocket.send(f"421{json.dumps([event_name, payload])}")
        return self.read_acknowledgement()

    def read_acknowledgement(self):
        return json.loads(self.read_packet("431")[3:])[0]

    def read_event(self, event_name):
        return json.loads(self.read_packet(f'42["{event_name}"')[2:])[1]

    def read_packet(self, prefix):
        """Skip to the next packet with `prefix`. Raise `ConnectionError` at the end of input."""
        while True:
            try:
                packet = self.websocket.recv()
            except websocket.WebSocketConnectionClosedException as error:
                raise ConnectionError("the server closed the socket") from error
            if packet == "2":
                self.websocket.send("3")
            elif packet.startswith(prefix):
                return packet
