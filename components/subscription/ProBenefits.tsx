import Cloud from 'lucide-react-native/icons/cloud';
import Images from 'lucide-react-native/icons/images';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';

import { colors, sizes } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';

import Row from '@/components/controls/Row';
import RowGroup from '@/components/controls/RowGroup';

const BENEFITS = [
    { name: 'drawings', Icon: Cloud },
    { name: 'images', Icon: Images },
    { name: 'timeline', Icon: RotateCcwClock },
] as const;

const ProBenefits = (): ReactElement => {
    const formatMessage = useFormatMessage();

    return (
        <RowGroup>
            {BENEFITS.map(({ name, Icon }) => (
                <Row
                    key={name}
                    leading={<Icon size={sizes.largeIcon} color={colors.badge} />}
                    label={formatMessage(`pro.benefit.${name}`)}
                    description={formatMessage(`pro.benefit.${name}.description`)}
                />
            ))}
        </RowGroup>
    );
};

export default ProBenefits;
