import { MAX_PATH_COUNT } from '@/engine/constants';
import { isGeometryValid } from '@/engine/document/canvasLimits';
import { reduceEdits } from '@/engine/document/document';
import type { DocumentChange, Edit, PathChange, ReadonlyDocument } from '@/engine/document/types';
import { createInitialState, EMPTY_OVERLAY, getDrawRefusal } from '@/engine/editor/state';
import type {
    EditorOptions,
    EditorState,
    Overlay,
    RefusalReason,
    View,
} from '@/engine/editor/types';
import { createHistory, type HistoryDirection, type HistoryEntry } from '@/engine/history/history';
import { createStore, type ReadonlyStore, type Store } from '@/engine/store';

/** What tools and commands share: the editor's state, and the only way to change the document. */
export type EditorContext = Pick<EditorOptions, 'document' | 'generateId' | 'random'> & {
    state: ReadonlyStore<EditorState>;
    overlay: ReadonlyStore<Overlay>;
    getView(): View;
    updateState(changes: Partial<EditorState>): void;
    updateOverlay(changes: Partial<Overlay>): void;
    /** Commits one undo step. Returns false when `edits` is empty or is refused. */
    commitEdits(edits: readonly Edit[]): boolean;
    revertEntry(direction: HistoryDirection): void;
    handleRejection(changeSetId: string): void;
    reportRefusal(reason: RefusalReason): void;
    subscribeToRefusals(listener: (reason: RefusalReason) => void): () => void;
};

const mergeIntoStore = <State extends object>(
    store: Store<State>,
    changes: Partial<State>,
): void => {
    const state = store.getState();
    const keys = Object.keys(changes) as (keyof State)[];
    if (keys.some((key) => changes[key] !== state[key])) store.setState({ ...state, ...changes });
};

/** Returns the limit for which the server would reject `edits`, if any. */
const findExceededLimit = (
    document: ReadonlyDocument,
    edits: readonly Edit[],
): RefusalReason | null => {
    const addCount = edits.filter((edit) => edit.type === 'add').length;
    if (addCount > 0 && document.getPathCount() + addCount > MAX_PATH_COUNT) return 'path_limit';
    if (edits.some((edit) => 'path' in edit && !isGeometryValid(edit.path)))
        return 'outside_canvas';
    return null;
};

const predictChange = (document: ReadonlyDocument, edits: readonly Edit[]): DocumentChange => {
    const layers = document.getLayers();
    const result = reduceEdits(layers, edits);
    const paths: PathChange[] = [];
    result.paths.forEach((after, pathId) =>
        paths.push({ before: document.getPath(pathId) ?? null, after }),
    );
    return {
        paths,
        layers: result.layers === layers ? null : { before: layers, after: result.layers },
    };
};

export const createEditorContext = (
    { document, commitChangeSet, generateId, random }: EditorOptions,
    getView: () => View,
): EditorContext => {
    const state = createStore(createInitialState(document));
    const overlay = createStore(EMPTY_OVERLAY);
    const history = createHistory(document);
    const refusalListeners = new Set<(reason: RefusalReason) => void>();

    const reportRefusal = (reason: RefusalReason): void =>
        refusalListeners.forEach((listener) => listener(reason));

    /** Also refreshes the fields that derive from the layers and the history. */
    const updateState = (changes: Partial<EditorState> = {}): void =>
        mergeIntoStore(state, {
            ...changes,
            canUndo: history.canRevert('undo'),
            canRedo: history.canRevert('redo'),
            drawRefusal: getDrawRefusal(document.getLayers(), { ...state.getState(), ...changes }),
        });

    const commitCheckedEdits = (edits: readonly Edit[]): HistoryEntry | null => {
        // A stroke that began before `isReadOnly` was set is committed, for the offline copy.
        const isRefused = state.getState().isReadOnly && !overlay.getState().activeStroke;
        const refusal = isRefused ? 'read_only' : findExceededLimit(document, edits);
        if (refusal) {
            reportRefusal(refusal);
            return null;
        }
        const entry = { changeSetId: generateId(), change: predictChange(document, edits) };
        commitChangeSet({ id: entry.changeSetId, edits });
        return entry;
    };

    return {
        document,
        generateId,
        random,
        state,
        overlay,
        getView,
        updateState,
        updateOverlay: (changes) => mergeIntoStore(overlay, changes),
        commitEdits: (edits) => {
            const entry = edits.length > 0 ? commitCheckedEdits(edits) : null;
            if (!entry) return false;
            history.recordEntry(entry);
            updateState();
            return true;
        },
        revertEntry: (direction) => {
            history.revertEntry(direction, commitCheckedEdits);
            updateState();
        },
        handleRejection: (changeSetId) => {
            history.handleRejection(changeSetId);
            updateState();
        },
        reportRefusal,
        subscribeToRefusals: (listener) => {
            refusalListeners.add(listener);
            return () => refusalListeners.delete(listener);
        },
    };
};
