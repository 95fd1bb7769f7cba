/** An action needs the server, and the device cannot reach it. */
export class ConnectionRequiredError extends Error {
    override readonly name = 'ConnectionRequiredError';
}
