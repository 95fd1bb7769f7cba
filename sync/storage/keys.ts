/** `userId` is null for an offline drawing, which belongs to the device. */
export type DrawingLocation = Readonly<{ userId: string | null; drawingId: string }>;

const ROOT = 'drawings';
const OFFLINE_SCOPE = 'offline';

/** Returns the prefix of the drawing's keys, which is also the directory of its files. */
export const getDrawingDirectory = ({ userId, drawingId }: DrawingLocation): string =>
    `${ROOT}/${userId ?? OFFLINE_SCOPE}/${drawingId}`;

export const getHeadKey = (location: DrawingLocation): string =>
    `${getDrawingDirectory(location)}/head`;

export const getLogKey = (location: DrawingLocation, rowIndex: number): string =>
    `${getDrawingDirectory(location)}/log/${rowIndex}`;

/** `rowId` names a chunk or a manifest. */
export const getSnapshotKey = (location: DrawingLocation, rowId: string): string =>
    `${getDrawingDirectory(location)}/snapshot/${rowId}`;

export type ParsedKey = Readonly<{ location: DrawingLocation; rowType: string; rowId: string }>;

/** Returns null for a key that belongs to no drawing. */
export const parseKey = (key: string): ParsedKey | null => {
    const [root, scope, drawingId, rowType, rowId = ''] = key.split('/');
    if (root !== ROOT || rowType === undefined) return null;
    const userId = scope === OFFLINE_SCOPE ? null : scope;
    return { location: { userId, drawingId }, rowType, rowId };
};
