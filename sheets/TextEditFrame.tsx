import { useRef, type ComponentRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { useFieldForm, type FieldFormOptions } from '@/hooks/useFieldForm';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useSheets } from '@/hooks/useSheets';

import TextButton from '@/components/controls/TextButton';
import TextField, { type TextFieldProps } from '@/components/controls/TextField';
import SheetFrame from '@/components/layout/SheetFrame';
import { useConfirmDiscard } from '@/sheets/useConfirmDiscard';

type TextEditFrameProps = Pick<FieldFormOptions, 'parseText' | 'onSubmit'> & {
    title: string;
    initialText: string;
    field: TextFieldProps;
};

/** The root of a sheet that edits one value. It closes after a save, and asks before discarding. */
const TextEditFrame = ({
    title,
    initialText,
    field,
    parseText,
    onSubmit,
}: TextEditFrameProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { closeSheet } = useSheets();
    const confirmDiscard = useConfirmDiscard();
    const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
    const form = useFieldForm({
        initialText,
        parseText,
        onSubmit: async (value) => {
            if (value !== initialText) await onSubmit(value);
            await closeSheet();
        },
    });
    const isEdited = form.fieldProps.value !== initialText;

    const handleDismissAttempt = async (): Promise<void> => {
        inputRef.current?.blur();
        if (await confirmDiscard()) await closeSheet();
    };

    return (
        <SheetFrame
            title={title}
            onPresent={() => inputRef.current?.focus()}
            onDismissAttempt={isEdited ? () => void handleDismissAttempt() : undefined}
        >
            <TextField ref={inputRef} enterKeyHint="done" {...field} {...form.fieldProps} />
            <TextButton
                isLarge
                label={formatMessage('common.save')}
                isLoading={form.isSubmitting}
                onPress={form.submitForm}
            />
        </SheetFrame>
    );
};

export default TextEditFrame;
