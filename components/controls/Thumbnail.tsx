import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes } from '@/util/theme';

import { getAuthorizationHeaders } from '@/api/connection';
import { useAuth } from '@/hooks/useAuth';
import { useServices } from '@/hooks/useServices';

type ThumbnailProps = {
    /** A file on the device. It shows until `url` has loaded, or when that fails. */
    filePath?: string | null;
    /** A `thumbnailUrl` from the server, which is fetched with the user's token. */
    url?: string | null;
    style?: StyleProp<ViewStyle>;
    /** Drawn over the picture. */
    children?: ReactNode;
};

/** A 4:3 picture of a drawing. With no source it is blank, like the drawing. */
const Thumbnail = ({ filePath, url, style, children }: ThumbnailProps): ReactElement => {
    const { apiUrl, files } = useServices();
    const { token } = useAuth();

    const fileSource = filePath ? { uri: files.getUri(filePath) } : null;
    const serverSource = url
        ? { uri: `${apiUrl}${url}`, headers: getAuthorizationHeaders(token) }
        : null;

    return (
        <View style={[styles.frame, style]}>
            <Image
                source={serverSource ?? fileSource}
                placeholder={serverSource && fileSource}
                contentFit="contain"
                placeholderContentFit="contain"
                alt=""
                style={styles.picture}
            />
            {children}
        </View>
    );
};

export default Thumbnail;

const styles = StyleSheet.create({
    frame: {
        aspectRatio: sizes.thumbnailAspectRatio,
        borderRadius: radii.sm,
        backgroundColor: colors.canvas,
        overflow: 'hidden',
    },
    picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
