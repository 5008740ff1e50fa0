export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32 } as const;

export const radii = { control: 16, tile: 22, card: 26, pill: 999 } as const;

export const sizes = {
    target: 44,
    gateTarget: 64,
    /** Maximum widths of a screen's content. */
    column: 680,
    wideColumn: 1120,
    sideRail: 240,
    deskBreakpoint: 1000,
} as const;

export const shadows = {
    low: '0 4px 8px rgba(0, 0, 0, 0.08)',
    high: '0 8px 12px rgba(0, 0, 0, 0.12)',
} as const;
