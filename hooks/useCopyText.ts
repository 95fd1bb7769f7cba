import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

/** Returns a function that copies `text` to the clipboard and reports the result in a toast. */
export const useCopyText = (): ((text: string) => void) => {
    const formatMessage = useFormatMessage();
    const { clipboard } = useServices();
    const { showToast, showError } = useToast();

    return (text) => {
        clipboard
            .copyText(text)
            .then(() => showToast({ message: formatMessage('clipboard.copied') }), showError);
    };
};
