import { useCallback, useEffect, useRef, useState, type ComponentRef, type RefObject } from 'react';
import {
    Keyboard,
    type FlatList,
    type NativeScrollEvent,
    type NativeSyntheticEvent,
    type ScrollView,
} from 'react-native';

/** Within this many points of its end, the list counts as scrolled to the end. */
const END_THRESHOLD = 48;

export type AutoScroll = {
    /** False while the user has scrolled up to read. */
    isAtEnd: boolean;
    scrollToEnd: () => void;
    handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
    /** Call it when the list's content, or anything that covers the list, changes size. */
    handleResize: () => void;
};

/**
 * Keeps a list at its end until the user scrolls up. An `inverted` list does not work in a sheet,
 * whose keyboard inset and drag-to-dismiss both assume an upright scroll view.
 */
export const useAutoScroll = <Item>(listRef: RefObject<FlatList<Item> | null>): AutoScroll => {
    const [isAtEnd, setIsAtEnd] = useState(true);
    const previousOffsetRef = useRef(0);

    const scrollToEnd = useCallback(() => {
        setIsAtEnd(true);
        // FlatList's own `scrollToEnd` ignores the insets for the sheet's footer and the keyboard.
        const scrollView = listRef.current?.getNativeScrollRef() as
            ComponentRef<typeof ScrollView> | undefined;
        scrollView?.scrollToEnd({ animated: false });
    }, [listRef]);

    const handleResize = useCallback(() => {
        if (isAtEnd) scrollToEnd();
    }, [isAtEnd, scrollToEnd]);

    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidShow', handleResize);
        return () => subscription.remove();
    }, [handleResize]);

    const handleScroll: AutoScroll['handleScroll'] = ({ nativeEvent }) => {
        const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
        const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
        // New content also increases `endDistance`, but only the user decreases the offset.
        if (endDistance <= END_THRESHOLD) setIsAtEnd(true);
        else if (contentOffset.y < previousOffsetRef.current) setIsAtEnd(false);
        previousOffsetRef.current = contentOffset.y;
    };

    return { isAtEnd, scrollToEnd, handleScroll, handleResize };
};
