import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { MAX_SEARCH_LENGTH } from '@/util/textLimits';
import { colors } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';

import IconButton from '@/components/controls/IconButton';
import TextField from '@/components/controls/TextField';

type SearchFieldProps = {
    text: string;
    isSearching: boolean;
    onChangeText: (text: string) => void;
};

const SearchField = ({ text, isSearching, onChangeText }: SearchFieldProps): ReactElement => {
    const formatMessage = useFormatMessage();

    return (
        <TextField
            isLabelHidden
            icon={Search}
            label={formatMessage('community.search')}
            placeholder={formatMessage('community.search')}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            maxLength={MAX_SEARCH_LENGTH}
            value={text}
            onChangeText={onChangeText}
            trailing={
                text !== '' && (
                    <>
                        {isSearching && <ActivityIndicator color={colors.link} />}
                        <IconButton
                            icon={X}
                            color={colors.secondaryText}
                            label={formatMessage('community.clearSearch')}
                            onPress={() => onChangeText('')}
                        />
                    </>
                )
            }
        />
    );
};

export default SearchField;
