export const radius = { input: 10, button: 12, card: 14, sheet: 20, pill: 999 } as const;
