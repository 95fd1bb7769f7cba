import { createDocument } from '@/engine/document/document';
import { applyLayerEdit } from '@/engine/document/layers';
import type {
    Edit,
    Layer,
    PathChange,
    PathRecord,
    ReadonlyDocument,
} from '@/engine/document/types';
import { clampNumber } from '@/engine/geometry/numbers';
import {
    getLayerAction,
    getPathAction,
    mergeActions,
    type TimelineAction,
} from '@/engine/timeline/actions';

type OperationSource = Readonly<{
    changeSetId: string;
    userId: string | null;
    username: string | null;
    serverTime: string;
}>;

export type TimelineOperation = OperationSource & Readonly<{ edit: Edit }>;

/** One gesture. It is replaced, not changed, when more of its operations arrive. */
export type TimelineRow = OperationSource & Readonly<{ action: TimelineAction }>;

export type TimelinePlayer = {
    document: ReadonlyDocument;
    getRowCount(): number;
    /** Row 0 is the oldest. Position `index + 1` shows the drawing after it. */
    getRow(index: number): TimelineRow;
    /** Takes the next operations of the log. A page can end within a gesture. */
    appendOperations(operations: readonly TimelineOperation[]): void;
    /**
     * Moves the document towards `position` by at most `maxOperationCount` operations, and returns
     * whether the seek is complete. The cost is proportional to the operations passed.
     */
    seekPosition(position: number, maxOperationCount?: number): boolean;
};

/** `layers` are those after the operation. `pathId` is null for a layer operation. */
type Step = PathChange & Readonly<{ pathId: string | null; layers: readonly Layer[] }>;

/** A seek of this many operations fits in a frame or two. */
export const SEEK_STEP_OPERATION_COUNT = 400;

export const createTimelinePlayer = (initialLayers: readonly Layer[]): TimelinePlayer => {
    const document = createDocument(initialLayers);
    const steps: Step[] = [];
    const rows: TimelineRow[] = [];
    const firstStepIndexes: number[] = [];
    const rowIndexesByChangeSetId = new Map<string, number>();
    const latestPaths = new Map<string, PathRecord | null>();
    let appliedStepCount = 0;

    const getLayersAfter = (stepCount: number): readonly Layer[] =>
        steps[stepCount - 1]?.layers ?? initialLayers;

    const appendStep = (edit: Edit): TimelineAction => {
        const layers = getLayersAfter(steps.length);
        if (edit.type === 'updateLayer' || edit.type === 'reorderLayers') {
            steps.push({
                pathId: null,
                before: null,
                after: null,
                layers: applyLayerEdit(layers, edit),
            });
            return getLayerAction(edit);
        }
        const after = edit.type === 'delete' ? null : edit.path;
        const pathId = edit.type === 'delete' ? edit.pathId : edit.path.id;
        const before = latestPaths.get(pathId);
        steps.push({ pathId, before: before ?? null, after, layers });
        latestPaths.set(pathId, after);
        return getPathAction(before, after);
    };

    /** A gesture that spans several batches keeps its one row when others come between them. */
    const appendOperation = ({
        changeSetId,
        userId,
        username,
        serverTime,
        edit,
    }: TimelineOperation): void => {
        const action = appendStep(edit);
        const rowIndex = rowIndexesByChangeSetId.get(changeSetId);
        if (rowIndex !== undefined && rows[rowIndex].userId === userId) {
            rows[rowIndex] = {
                ...rows[rowIndex],
                action: mergeActions(rows[rowIndex].action, action),
            };
            return;
        }
        rowIndexesByChangeSetId.set(changeSetId, rows.length);
        rows.push({ changeSetId, userId, username, serverTime, action });
        firstStepIndexes.push(steps.length - 1);
    };

    const applySteps = (stepCount: number): void => {
        const records = new Map<string, PathRecord | null>();
        while (appliedStepCount !== stepCount) {
            const isForward = appliedStepCount < stepCount;
            const { pathId, before, after } =
                steps[isForward ? appliedStepCount++ : --appliedStepCount];
            if (pathId !== null) records.set(pathId, isForward ? after : before);
        }
        document.writeRecords(records, getLayersAfter(stepCount));
    };

    return {
        document,
        getRowCount: () => rows.length,
        getRow: (index) => rows[index],
        appendOperations: (operations) => operations.forEach(appendOperation),
        seekPosition: (targetPosition, maxOperationCount = Infinity) => {
            const position = clampNumber(Math.round(targetPosition), 0, rows.length);
            const stepCount = firstStepIndexes[position] ?? steps.length;
            applySteps(
                clampNumber(
                    stepCount,
                    appliedStepCount - maxOperationCount,
                    appliedStepCount + maxOperationCount,
                ),
            );
            return appliedStepCount === stepCount;
        },
    };
};
