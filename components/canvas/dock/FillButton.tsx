import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import type { ReactElement } from 'react';

import { sizes } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';

import CommandButton from '@/components/controls/CommandButton';
import ColorDot from '@/components/palettes/ColorDot';

type FillButtonProps = { fillColor: string | null; isDisabled: boolean; onPress: () => void };

const FillButton = ({ fillColor, ...buttonProps }: FillButtonProps): ReactElement => {
    const formatMessage = useFormatMessage();

    return (
        <CommandButton
            label={formatMessage('style.fill')}
            icon={fillColor === null ? PaintBucket : undefined}
            {...buttonProps}
        >
            {fillColor !== null && <ColorDot color={fillColor} size={sizes.icon} />}
        </CommandButton>
    );
};

export default FillButton;
