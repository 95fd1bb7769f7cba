import { createDrawing } from '@/api/actions/createDrawing';
import { deleteDrawing } from '@/api/actions/deleteDrawing';
import { removeParticipant } from '@/api/actions/removeParticipant';
import { updateDrawing } from '@/api/actions/updateDrawing';
import type { ApiClient } from '@/api/client';
import { getDrawing } from '@/api/queries/getDrawing';
import { getDrawings } from '@/api/queries/getDrawings';
import { getOperations } from '@/api/queries/getOperations';
import { getPaths } from '@/api/queries/getPaths';
import type { DrawingApi } from '@/sync/protocol/types';

export const createDrawingApi = (api: ApiClient): DrawingApi => ({
    getDrawings: (cursor) => getDrawings(api, cursor ?? undefined),
    getDrawing: (drawingId) => getDrawing(api, drawingId),
    getPaths: (drawingId, cursor) => getPaths(api, drawingId, cursor ?? undefined),
    getOperations: (drawingId, since) => getOperations(api, drawingId, since),
    createDrawing: (drawing) => createDrawing(api, drawing),
    updateDrawing: (drawingId, update) => updateDrawing(api, drawingId, update),
    deleteDrawing: (drawingId) => deleteDrawing(api, drawingId),
    removeParticipant: (drawingId, userId) => removeParticipant(api, drawingId, userId),
});
