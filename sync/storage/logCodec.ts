import type { Edit } from '@/engine/document/types';
import type { PathCodec, StoredPath } from '@/sync/storage/pathCodec';

export type LocalOperation<OperationEdit = Edit> = Readonly<{
    id: string;
    changeSetId: string;
    /** In milliseconds since the Unix epoch. */
    clientTime: number;
    edit: OperationEdit;
}>;

export type LogEntry<EntryEdit = Edit> =
    /** An edit of an offline drawing, or one that the server has confirmed. */
    | Readonly<{ type: 'apply'; edit: EntryEdit }>
    /** A known `id` replaces that operation and keeps its index in the queue. */
    | (Readonly<{ type: 'enqueue' }> & LocalOperation<EntryEdit>)
    /** Moves the operation's edit from the queue to the confirmed state. */
    | Readonly<{ type: 'confirm'; id: string }>
    | Readonly<{ type: 'fail'; id: string; errorCode: string }>
    | Readonly<{ type: 'discard'; id: string }>;

type StoredEdit = Exclude<Edit, { path: unknown }> | { type: 'add' | 'update'; path: StoredPath };

const ENTRY_TYPES = new Set(['apply', 'enqueue', 'confirm', 'fail', 'discard']);

export const encodeLogEntry = (codec: PathCodec, entry: LogEntry): string =>
    JSON.stringify(
        'edit' in entry && 'path' in entry.edit
            ? { ...entry, edit: { type: entry.edit.type, path: codec.encodePath(entry.edit.path) } }
            : entry,
    );

/** A row is a JSON array of encoded entries. */
export const encodeLogRow = (encodedEntries: readonly string[]): string =>
    `[${encodedEntries.join(',')}]`;

const decodeEdit = (codec: PathCodec, edit: StoredEdit): Edit =>
    'path' in edit ? { type: edit.type, path: codec.decodePath(edit.path) } : edit;

export const decodeLogRow = (codec: PathCodec, row: string): LogEntry[] =>
    (JSON.parse(row) as LogEntry<StoredEdit>[]).map((entry) => {
        if (!ENTRY_TYPES.has(entry.type)) throw new Error(`Unknown log entry type ${entry.type}`);
        return 'edit' in entry ? { ...entry, edit: decodeEdit(codec, entry.edit) } : entry;
    });
