export type Emitter<Payload> = {
    emit: (payload: Payload) => void;
    subscribe: (listener: (payload: Payload) => void) => () => void;
    waitForNext: () => Promise<Payload>;
};

export const createEmitter = <Payload = void>(): Emitter<Payload> => {
    const listeners = new Set<(payload: Payload) => void>();

    const subscribe: Emitter<Payload>['subscribe'] = (listener) => {
        listeners.add(listener);
        return () => listeners.delete(listener);
    };

    return {
        emit: (payload) => listeners.forEach((listener) => listener(payload)),
        subscribe,
        waitForNext: () =>
            new Promise((resolve) => {
                const unsubscribe = subscribe((payload) => {
                    unsubscribe();
                    resolve(payload);
                });
            }),
    };
};
