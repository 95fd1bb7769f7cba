import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { parseJoinCode } from '@/util/joinCodes';
import { navigateToDrawing } from '@/util/navigation';
import { sizes } from '@/util/theme';

import { useJoinDrawing } from '@/hooks/mutations/useJoinDrawing';
import { useFieldForm } from '@/hooks/useFieldForm';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';

import TextButton from '@/components/controls/TextButton';
import TextField from '@/components/controls/TextField';

const JoinCodeField = (): ReactElement => {
    const formatMessage = useFormatMessage();
    const requireSignIn = useRequireSignIn();
    const join = useJoinDrawing();
    const form = useFieldForm({
        parseText: parseJoinCode,
        onSubmit: async (code) => {
            if (!(await requireSignIn())) return;
            const drawingId = await join.mutateAsync({ code });
            Keyboard.dismiss();
            navigateToDrawing(drawingId);
            form.fieldProps.onChangeText('');
        },
    });

    /** Reduces a pasted link or message to its code. */
    const handleChangeText = (text: string): void => {
        const { value, errorId } = parseJoinCode(text);
        form.fieldProps.onChangeText(errorId ? text : value);
    };

    return (
        <TextField
            {...form.fieldProps}
            isLabelHidden
            icon={KeyRound}
            label={formatMessage('join.field')}
            placeholder={formatMessage('join.field')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            onChangeText={handleChangeText}
            trailing={
                <TextButton
                    variant="community"
                    label={formatMessage('join.submit')}
                    isLoading={join.isPending}
                    onPress={form.submitForm}
                    style={styles.button}
                />
            }
        />
    );
};

export default JoinCodeField;

const styles = StyleSheet.create({
    button: { marginRight: (sizes.row - sizes.touchTarget) / 2 },
});
