import type { screen } from '@testing-library/react-native';

export type NativeNode = NonNullable<typeof screen.root>;

export const findSurfaces = (root: NativeNode) =>
    root.queryAll((node) => node.type.startsWith('RNSVGSvgView'));

export const findImages = (root: NativeNode) =>
    root.queryAll((node) => node.type.includes('ExpoImage'));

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
