export type ServerErrorBody = Readonly<{ status: number; code: string; message: string }>;

/**
 * A refusal in the server's own error format. A network failure, a timeout or the response of a
 * proxy or captive portal is never a `ServerError`.
 */
export class ServerError extends Error {
    readonly status: number;
    readonly code: string;

    constructor({ status, code, message }: ServerErrorBody) {
        super(message);
        this.name = 'ServerError';
        this.status = status;
        this.code = code;
    }
}
