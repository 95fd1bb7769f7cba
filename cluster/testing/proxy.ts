import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Server, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const POSTGRESQL_PORT = 5432;

const listenOnFreePort = async (server: Server) => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return (server.address() as AddressInfo).port;
};

/** Returns `count` distinct loopback ports. */
export const findFreePorts = async (count: number) => {
    const servers = Array.from({ length: count }, () => createServer());
    const ports = await Promise.all(servers.map(listenOnFreePort));
    await Promise.all(servers.map((server) => once(server.close(), 'close')));
    return ports;
};

const connectToFirstAvailable = async (urls: readonly string[]) => {
    for (const { hostname, port } of urls.map((url) => new URL(url))) {
        const socket = connect(Number(port || POSTGRESQL_PORT), hostname).setNoDelay();
        const isConnected = await once(socket, 'connect').then(
            () => true,
            () => false,
        );
        if (isConnected) return socket;
    }
    return null;
};

/** Starts a TCP proxy on loopback that forwards to the first of `targetUrls` that accepts. */
export const startProxy = async (targetUrls: readonly string[]) => {
    const connections = new Set<{ client: Socket; target: Socket }>();
    let isCut = false;
    let responseByteCount = 0;

    const server = createServer({ noDelay: true }, async (client) => {
        client.on('error', () => client.destroy());
        const target = await connectToFirstAvailable(isCut ? [] : targetUrls);
        if (!target || isCut) {
            target?.destroy();
            client.destroy();
            return;
        }
        const connection = { client, target };
        connections.add(connection);
        pipeline(client, target, client, () => connections.delete(connection));
        target.on('data', (chunk) => (responseByteCount += chunk.length));
    });
    const host = `127.0.0.1:${await listenOnFreePort(server)}`;

    /** Drops every connection, and new ones until `acceptConnections`. */
    const cutConnections = () => {
        isCut = true;
        connections.forEach(({ client, target }) => {
            client.destroy();
            target.destroy();
        });
    };

    return {
        /** The first of `targetUrls`, with the proxy's address. */
        url: targetUrls[0].replace(new URL(targetUrls[0]).host, host),
        getResponseByteCount: () => responseByteCount,
        cutConnections,
        acceptConnections: () => {
            isCut = false;
        },
        /** Stops reading from the target on the open connections, as a frozen client does. */
        pauseReading: () => connections.forEach(({ client, target }) => target.unpipe(client)),
        resumeReading: () => connections.forEach(({ client, target }) => target.pipe(client)),
        stop: async () => {
            cutConnections();
            await once(server.close(), 'close');
        },
    };
};

export type TcpProxy = Awaited<ReturnType<typeof startProxy>>;
