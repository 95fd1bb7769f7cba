import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, typography } from '@/util/theme';

type AppTextProps = TextProps & {
    variant?: keyof typeof typography;
    color?: string;
};

/** Text in one of the theme's styles. The three title variants are announced as headings. */
const AppText = ({
    variant = 'body',
    color = colors.text,
    style,
    ...textProps
}: AppTextProps): ReactElement => (
    <Text
        role={variant.endsWith('Title') ? 'heading' : undefined}
        style={[typography[variant], { color }, style]}
        {...textProps}
    />
);

export default AppText;
