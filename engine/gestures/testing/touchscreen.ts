import type { ToolName } from '@/engine/editor/types';
import { IDLE_TOUCH_STATE, reduceTouch } from '@/engine/gestures/touchMachine';
import type { ToolInput, TouchInput } from '@/engine/gestures/types';
import { createTestPath, type Position } from '@/engine/testing/paths';
import { createTestEditor } from '@/engine/testing/testEditor';
import { createViewport } from '@/engine/viewport/testing/viewports';

/** Positions by pointer id. */
type Contacts = Record<number, Position>;

type TouchscreenOptions = { tool?: ToolName; toolInput?: ToolInput };

/**
 * Connects the touch machine to a real editor, whose document holds one stroke from (100, 100) to
 * (200, 100). Screen and canvas coordinates are equal until the camera moves.
 */
export const createTouchscreen = ({ tool, toolInput = 'any' }: TouchscreenOptions = {}) => {
    const { editor, changeSets, getPaths } = createTestEditor({ tool, paths: [createTestPath()] });
    const effectNames: string[] = [];
    let state = IDLE_TOUCH_STATE;
    let viewport = createViewport();
    let timeMs = 0;

    const sendInput = (input: TouchInput) => {
        const result = reduceTouch(state, input, { timeMs, viewport, toolInput });
        const { effect } = result;
        state = result.state;
        if (effect) effectNames.push(effect.type === 'tool' ? effect.event.type : effect.type);
        if (effect?.type === 'camera') viewport = createViewport(effect.camera);
        if (effect?.type === 'tool') editor.handleToolEvent(effect.event);
    };

    const sendContacts = (type: 'down' | 'move', contacts: Contacts) =>
        sendInput({
            type,
            pointers: Object.entries(contacts).map(([id, [x, y]]) => ({ id: Number(id), x, y })),
        });

    return {
        editor,
        changeSets,
        getPaths,
        /** The type of each tool event, or `camera` or `undo`. */
        effectNames,
        getViewport: () => viewport,
        pressContacts: (contacts: Contacts, { isStylus = false } = {}) => {
            const isFirst = state.pointers.length === 0;
            sendContacts('down', contacts);
            if (isFirst) sendInput({ type: 'begin', isStylus });
        },
        moveContacts: (contacts: Contacts) => sendContacts('move', contacts),
        releaseContacts: (...ids: number[]) =>
            sendInput({
                type: 'up',
                pointers: state.pointers.filter(({ id }) => ids.includes(id)),
            }),
        cancelContacts: () => sendInput({ type: 'cancel' }),
        advanceTime: (durationMs: number) => {
            timeMs += durationMs;
            sendInput({ type: 'tick' });
        },
    };
};
