import type { TextStyle } from 'react-native';

import { CANVAS_COLOR } from '@/engine/constants';

export const colors = {
    screen: '#121212',
    screenTransparent: '#12121200',
    card: '#1C1C1C',
    input: '#272727',
    divider: '#333333',
    border: '#3D3D3D',
    /** One step lighter than what is behind it: card grey on a screen, input grey in a sheet. */
    raised: '#FFFFFF0B',
    /** Secondary buttons, which sit on screens, sheets and coloured bands alike. */
    control: '#FFFFFF1F',
    accent: '#356AF0',
    focusHalo: '#356AF04D',
    link: '#93C0FF',
    band: '#1D2B4D',
    communityAccent: '#2A8059',
    communityBand: '#183729',
    badge: '#F89915',
    warningBand: '#3A2A12',
    danger: '#CC4400',
    dangerBand: '#3D1E16',
    dangerText: '#FFC2C2',
    /** A failure's icon and caption on a bar. */
    alert: '#FF6B5E',
    swatchOutline: '#FFFFFF40',
    text: '#FFFFFF',
    secondaryText: '#A4A4A4',
    darkText: '#000000',
    canvas: CANVAS_COLOR,
    /** An area of the canvas whose content is not drawn yet. */
    canvasPending: '#EEF0F4',
    checker: '#E3E5EA',
    canvasHighlight: '#356AF01F',
} as const;

export const accents = {
    primary: { fill: colors.accent, band: colors.band },
    community: { fill: colors.communityAccent, band: colors.communityBand },
} as const;

export type AccentName = keyof typeof accents;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 4, md: 8, lg: 12, sheet: 20, round: 999 } as const;

export const sizes = {
    touchTarget: 44,
    row: 50,
    largeControl: 54,
    header: 52,
    tabBar: 60,
    /** The distance of floating bars and cards from the screen's edge. */
    edge: 8,
    smallIcon: 16,
    icon: 20,
    largeIcon: 24,
    swatch: 30,
    border: 2,
    /** Forms and row groups stop growing at this width on a tablet. */
    maxContentWidth: 640,
    thumbnailAspectRatio: 4 / 3,
    rowThumbnailWidth: 100,
} as const;

/** Controls that are drawn on the canvas. */
export const canvasSizes = {
    guideLine: 2,
    knob: 12,
    largeKnob: 16,
    selectedKnob: 20,
    iconKnob: 30,
    cursor: 16,
    compass: 48,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const durations = { transition: 300, toast: 4000, toastWithAction: 8000 } as const;

export const HEADING_FONT_FAMILY = 'DelaGothicOne';

export const typography = {
    pageTitle: { fontFamily: HEADING_FONT_FAMILY, fontSize: 28, lineHeight: 38 },
    sectionTitle: { fontFamily: HEADING_FONT_FAMILY, fontSize: 24, lineHeight: 32 },
    cardTitle: { fontFamily: HEADING_FONT_FAMILY, fontSize: 20, lineHeight: 28 },
    row: { fontSize: 18 },
    label: { fontSize: 16, fontWeight: '600' },
    body: { fontSize: 16, lineHeight: 22 },
    caption: { fontSize: 14, lineHeight: 19 },
    captionStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
    barCaption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

/** The limit of the system's text scaling inside bars, whose height is fixed. */
export const MAX_BAR_FONT_SCALE = 1.3;
