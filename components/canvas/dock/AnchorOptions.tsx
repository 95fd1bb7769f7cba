import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Tangent from 'lucide-react-native/icons/tangent';
import type { ReactElement } from 'react';

import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useStore } from '@/hooks/useStore';

import DockSection from '@/components/canvas/dock/DockSection';
import ToolHint from '@/components/canvas/dock/ToolHint';
import type { ToolOptionsProps } from '@/components/canvas/dock/types';
import CommandButton from '@/components/controls/CommandButton';

const AnchorOptions = ({ editor }: ToolOptionsProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const hasPath = useStore(editor.state, (state) => state.selection !== null);
    const anchor = useStore(editor.state, (state) => state.selectedAnchor);
    if (!anchor) return <ToolHint messageId={hasPath ? 'anchor.pointHint' : 'anchor.pathHint'} />;

    return (
        <DockSection>
            <CommandButton
                icon={ChevronUp}
                label={formatMessage('anchor.corner')}
                isChecked={!anchor.isSmooth}
                onPress={() => editor.setAnchorSmooth(false)}
            />
            <CommandButton
                icon={Tangent}
                label={formatMessage('anchor.smooth')}
                isChecked={anchor.isSmooth}
                onPress={() => editor.setAnchorSmooth(true)}
            />
            <CommandButton
                icon={CirclePlus}
                label={formatMessage('anchor.add')}
                onPress={editor.addAnchor}
            />
            <CommandButton
                isDestructive
                icon={CircleMinus}
                label={formatMessage('anchor.delete')}
                onPress={editor.deleteAnchor}
            />
        </DockSection>
    );
};

export default AnchorOptions;
