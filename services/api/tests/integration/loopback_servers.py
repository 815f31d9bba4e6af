import contextlib
import email
import email.policy
import socket
import socketserver
import threading


class LoopbackServer(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, handler_class):
        super().__init__(("127.0.0.1", 0), handler_class)
        self.port = self.server_address[1]
        threading.Thread(target=self.serve_forever, args=[0.05], daemon=True).start()

    def stop(self):
        self.shutdown()
        self.server_close()


class TcpProxy(LoopbackServer):
    """Forwards connections to `target_address`, so that a test can simulate its outage."""

    def __init__(self, target_address):
        self.target_address = target_address
        self.is_enabled = True
        self.client_sockets = set()
        super().__init__(TcpProxyHandler)

    def disable(self):
        self.is_enabled = False
        for client_socket in self.client_sockets.copy():
            close_stream(client_socket)

    def enable(self):
        self.is_enabled = True


class TcpProxyHandler(socketserver.BaseRequestHandler):
    def handle(self):
        self.server.client_sockets.add(self.request)
        if self.server.is_enabled:
            with socket.create_connection(self.server.target_address) as target_socket:
                arguments = [target_socket, self.request]
                threading.Thread(target=copy_stream, args=arguments, daemon=True).start()
                copy_stream(self.request, target_socket)
        self.server.client_sockets.discard(self.request)


def copy_stream(source, destination):
    # OSError means that one side has closed, which ends the stream.
    with contextlib.suppress(OSError):
        destination.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        while data := source.recv(65536):
            destination.sendall(data)
    close_stream(destination)


def close_stream(connection):
    with contextlib.suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)


class SmtpServer(LoopbackServer):
    """Accepts every email and appends it to `messages`."""

    def __init__(self):
        self.messages = []
        super().__init__(SmtpHandler)


class SmtpHandler(socketserver.StreamRequestHandler):
    def handle(self):
        self.wfile.write(b"220 Ready\r\n")
        for line in self.rfile:
            if line.upper().startswith(b"DATA"):
                self.wfile.write(b"354 Continue\r\n")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                message = email.message_from_bytes(content, policy=email.policy.default)
                self.server.messages.append(message)
            self.wfile.write(b"221 Bye\r\n" if line.upper().startswith(b"QUIT") else b"250 OK\r\n")
