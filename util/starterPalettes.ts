import type { MessageId } from '@/util/messages';

type StarterPalette = Readonly<{ id: string; nameId: MessageId; swatches: readonly string[] }>;

/** The ids are stored as drawings' `defaultPaletteId`, so they never change. */
// prettier-ignore
export const STARTER_PALETTES: readonly StarterPalette[] = [
    {
        id: '5f0c1a52-7d0e-4b6a-9a01-000000000001',
        nameId: 'palettes.starter.essentials',
        swatches: [
            '#000000', '#E5383B', '#F89915', '#FFD23F', '#2FA866', '#356AF0',
            '#8B5CF6', '#F472B6', '#22C3D6', '#8A5A3C', '#8E8E93', '#FFFFFF',
        ],
    },
    {
        id: '5f0c1a52-7d0e-4b6a-9a01-000000000002',
        nameId: 'palettes.starter.dusk',
        swatches: [
            '#1B1638', '#3B2A63', '#6B3B84', '#A8487F', '#DE5F6B', '#F58B5B', '#FBBD6B', '#FDE7B0',
        ],
    },
    {
        id: '5f0c1a52-7d0e-4b6a-9a01-000000000003',
        nameId: 'palettes.starter.meadow',
        swatches: [
            '#1F3A2B', '#35633F', '#5E9448', '#A3C25C', '#EAD977', '#D9824B', '#7C5438', '#A9D6E5',
        ],
    },
    {
        id: '5f0c1a52-7d0e-4b6a-9a01-000000000004',
        nameId: 'palettes.starter.sorbet',
        swatches: [
            '#FF8FA3', '#FFB5A0', '#FFD9A0', '#FBF2B1', '#BDEBC3', '#A5E1EE', '#AEBDFA', '#D9B8F5',
        ],
    },
    {
        id: '5f0c1a52-7d0e-4b6a-9a01-000000000005',
        nameId: 'palettes.starter.portrait',
        swatches: [
            '#2E1B14', '#553020', '#80492D', '#AB6F47', '#CF9769', '#E9BD96', '#F8DCC4', '#C9675F',
        ],
    },
    {
        id: '5f0c1a52-7d0e-4b6a-9a01-000000000006',
        nameId: 'palettes.starter.graphite',
        swatches: [
            '#0D0E11', '#2A2D34', '#484C56', '#6A6F7B', '#9095A0', '#B7BBC4', '#DBDDE2', '#F4F5F7',
        ],
    },
];
