import type { screen } from '@testing-library/react-native';
import type { ViewStyle } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

export type NativeNode = NonNullable<typeof screen.root>;

export const findSurfaces = (root: NativeNode) =>
    root.queryAll((node) => node.type.startsWith('RNSVGSvgView'));

export const findImages = (root: NativeNode) =>
    root.queryAll((node) => node.type.includes('ExpoImage'));

/** Reanimated publishes the type of this function's stub for the web, which takes no argument. */
export const readAnimatedStyle = getAnimatedStyle as unknown as (node: NativeNode) => ViewStyle;

/** Under Jest, Reanimated leaves animated props on the `Path` element and not on its native view. */
const getAnimatedProps = (node: NativeNode) =>
    node.unstable_fiber?.return?.return?.memoizedProps.jestAnimatedProps?.value;

/** Returns the props of each native path under `root`. A live path is driven from worklets. */
export const readPaths = (root: NativeNode) =>
    root
        .queryAll((node) => node.type === 'RNSVGPath')
        .map((node) => {
            const animatedProps = getAnimatedProps(node);
            return { ...node.props, ...animatedProps, isLive: animatedProps !== undefined };
        });
