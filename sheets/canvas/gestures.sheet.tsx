import Move from 'lucide-react-native/icons/move';
import Pipette from 'lucide-react-native/icons/pipette';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Shapes from 'lucide-react-native/icons/shapes';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { useFormatMessage } from '@/hooks/useFormatMessage';

import Row from '@/components/controls/Row';
import RowGroup from '@/components/controls/RowGroup';
import SheetFrame from '@/components/layout/SheetFrame';

const GESTURES = [
    { name: 'navigate', icon: Move },
    { name: 'rotate', icon: RotateCw },
    { name: 'undo', icon: Undo2 },
    { name: 'snap', icon: Shapes },
    { name: 'eyedropper', icon: Pipette },
] as const;

const GesturesSheet = (): ReactElement => {
    const formatMessage = useFormatMessage();

    return (
        <SheetFrame title={formatMessage('canvasMenu.gestures')}>
            <RowGroup>
                {GESTURES.map(({ name, icon }) => (
                    <Row
                        key={name}
                        icon={icon}
                        label={formatMessage(`gestures.${name}`)}
                        description={formatMessage(`gestures.${name}Description`)}
                    />
                ))}
            </RowGroup>
        </SheetFrame>
    );
};

export default GesturesSheet;
