import { useRef, useState } from 'react';

import { getErrorMessageId } from '@/util/errorMessages';
import type { ParsedInput } from '@/util/inputRules';
import type { MessageId } from '@/util/messages';

import { useFormatMessage } from '@/hooks/useFormatMessage';

export type FieldFormOptions = {
    initialText?: string;
    parseText: (text: string) => ParsedInput;
    /** Gets the cleaned value. A rejection is shown beside the field, and the text is kept. */
    onSubmit: (value: string) => Promise<unknown>;
    getSubmitErrorId?: (error: unknown) => MessageId;
};

export type FieldForm = {
    /** Spread into a `TextField`. */
    fieldProps: {
        value: string;
        error: string | null;
        onChangeText: (text: string) => void;
        onSubmitEditing: () => void;
        submitBehavior: 'submit';
    };
    isSubmitting: boolean;
    /** Submits `text`, or else the field's current text. */
    submitForm: (text?: string) => void;
};

/** The state of a form that has one text field. */
export const useFieldForm = ({
    initialText = '',
    parseText,
    onSubmit,
    getSubmitErrorId = getErrorMessageId,
}: FieldFormOptions): FieldForm => {
    const formatMessage = useFormatMessage();
    const [currentText, setCurrentText] = useState(initialText);
    const [errorId, setErrorId] = useState<MessageId | null>(null);
    const [isSubmitting, setIsSubmitting] = useState(false);
    // Autofill can report the same text twice before the next render.
    const isSubmittingRef = useRef(false);

    const submitForm = (text = currentText): void => {
        if (isSubmittingRef.current) return;
        const input = parseText(text);
        setErrorId(input.errorId);
        if (input.errorId) return;

        isSubmittingRef.current = true;
        setIsSubmitting(true);
        onSubmit(input.value)
            .catch((error: unknown) => setErrorId(getSubmitErrorId(error)))
            .finally(() => {
                isSubmittingRef.current = false;
                setIsSubmitting(false);
            });
    };

    return {
        fieldProps: {
            value: currentText,
            error: errorId && formatMessage(errorId),
            onChangeText: (text) => {
                setCurrentText(text);
                setErrorId(null);
            },
            onSubmitEditing: () => submitForm(),
            submitBehavior: 'submit',
        },
        isSubmitting,
        submitForm,
    };
};
