export const colors = {
    navy: '#061B33',
    navyRaised: '#12345A',
    gold: '#D4AF37',
    goldDark: '#8A610D',
    goldPage: '#F5BE38',
    goldGlow: '#FBDD8A',
    card: '#FFFDF7',
    inset: '#FFF8E1',
    border: '#EED58A',
    white: '#FFFFFF',
    text: '#111827',
    textSecondary: '#374151',
    textTertiary: '#6B7280',
    divider: 'rgba(6, 27, 51, 0.2)',
    scrim: 'rgba(6, 27, 51, 0.8)',
} as const;

/** Each pair has a contrast of at least 4.5. */
export const tones = {
    neutral: { foreground: '#374151', background: '#ECEEF1' },
    info: { foreground: '#1D4ED8', background: '#DBEAFE' },
    success: { foreground: '#166534', background: '#DCFCE7' },
    warning: { foreground: '#92400E', background: '#FEF3C7' },
    danger: { foreground: '#B42318', background: '#FEE2E2' },
} as const;

export type Tone = keyof typeof tones;
