import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';

import { useUnreadCount } from '@/hooks/chat/useUnreadCount';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useRefetchOnRoomJoin } from '@/hooks/useRefetchOnRoomJoin';
import type { DrawingSession } from '@/sync/session/types';

import IconButton from '@/components/controls/IconButton';

type ChatButtonProps = {
    session: DrawingSession;
    onPress: () => void;
};

/** Shows the unread count. While mounted, it fetches the messages that a disconnection missed. */
const ChatButton = ({ session, onPress }: ChatButtonProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const unreadCount = useUnreadCount(session.drawingId);
    useRefetchOnRoomJoin(session, 'messages');

    return (
        <IconButton
            icon={MessageCircle}
            label={formatMessage('chat.open', { unreadCount })}
            badgeCount={unreadCount}
            onPress={onPress}
        />
    );
};

export default ChatButton;
