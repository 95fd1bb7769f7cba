import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import type { Point } from '@/engine/geometry/types';
import { ZERO_VECTOR } from '@/engine/geometry/vectors';
import type { Presence, PresentUser } from '@/sync/presence/types';

/** A little longer than the 100 ms between presence updates, which hides their jitter. */
const INTERPOLATION_TIMING = { duration: 120, easing: Easing.linear };

export const findUser = (users: Presence['users'], userId: string): PresentUser | undefined =>
    users.getState().find((user) => user.userId === userId);

const copyPoint = ({ x, y }: Point): Point => ({ x, y });

/** Returns the canvas position of a user's cursor, which glides from one update to the next. */
export const useUserPosition = (users: Presence['users'], userId: string): SharedValue<Point> => {
    const position = useSharedValue(copyPoint(findUser(users, userId) ?? ZERO_VECTOR));

    useEffect(() => {
        let shownUser: PresentUser | undefined;
        const updatePosition = (): void => {
            const user = findUser(users, userId);
            if (user && user !== shownUser)
                position.set(withTiming(copyPoint(user), INTERPOLATION_TIMING));
            shownUser = user;
        };
        updatePosition();
        return users.subscribe(updatePosition);
    }, [users, userId, position]);

    return position;
};
