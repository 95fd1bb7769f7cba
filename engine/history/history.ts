import type { DocumentChange, Edit, ReadonlyDocument } from '@/engine/document/types';
import { createRevertEdits } from '@/engine/history/revert';

export type HistoryDirection = 'undo' | 'redo';

export type HistoryEntry = Readonly<{
    changeSetId: string;
    change: DocumentChange;
    /** For the result of an undo or redo, the entry that it reverted. */
    revertedEntry?: HistoryEntry;
}>;

export type History = {
    canRevert(direction: HistoryDirection): boolean;
    recordEntry(entry: HistoryEntry): void;
    /**
     * Reverts the newest entry that still has an effect, and drops those that others or a
     * rejection have already superseded. The entry stays when `commitEdits` returns null.
     */
    revertEntry(
        direction: HistoryDirection,
        commitEdits: (edits: Edit[]) => HistoryEntry | null,
    ): void;
    handleRejection(changeSetId: string): void;
};

const MAX_ENTRY_COUNT = 500;

const OPPOSITE_DIRECTIONS = { undo: 'redo', redo: 'undo' } as const;

export const createHistory = (document: ReadonlyDocument): History => {
    const stacks: Record<HistoryDirection, HistoryEntry[]> = { undo: [], redo: [] };

    const restoreRevertedEntry = (direction: HistoryDirection, changeSetId: string): void => {
        const index = stacks[direction].findIndex((entry) => entry.changeSetId === changeSetId);
        const revertedEntry = stacks[direction][index]?.revertedEntry;
        if (!revertedEntry) return;
        stacks[direction].splice(index, 1);
        stacks[OPPOSITE_DIRECTIONS[direction]].push(revertedEntry);
    };

    return {
        canRevert: (direction) => stacks[direction].length > 0,
        recordEntry: (entry) => {
            stacks.undo.push(entry);
            if (stacks.undo.length > MAX_ENTRY_COUNT) stacks.undo.shift();
            stacks.redo = [];
        },
        revertEntry: (direction, commitEdits) => {
            const stack = stacks[direction];
            for (let entry = stack.pop(); entry; entry = stack.pop()) {
                const { changeSetId, change } = entry;
                const edits = createRevertEdits(document, change);
                if (edits.length === 0) continue;

                const result = commitEdits(edits);
                const revertedEntry = { changeSetId, change };
                if (result)
                    stacks[OPPOSITE_DIRECTIONS[direction]].push({ ...result, revertedEntry });
                else stack.push(entry);
                return;
            }
        },
        handleRejection: (changeSetId) => {
            restoreRevertedEntry('undo', changeSetId);
            restoreRevertedEntry('redo', changeSetId);
        },
    };
};
