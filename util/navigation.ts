import { router } from 'expo-router';

/** Goes to the previous screen, or to Home when a link opened the current one. */
export const navigateBack = (): void => {
    if (router.canGoBack()) router.back();
    else router.replace('/');
};

export const navigateToDrawing = (drawingId: string): void =>
    router.navigate(`/drawings/${drawingId}`);
