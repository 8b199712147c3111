/** Paper is white in dark mode too, so what is drawn on it takes nothing from the theme. */
export const SHEET_COLOURS = {
  paper: '#ffffff',
  selection: '#2f6fe0',
  snap: '#e0218a',
  fault: '#d93025',
} as const;

export const GUIDE_LINES = {
  trim: { stroke: '#8b919c', strokeDasharray: '5 4' },
  safe: { stroke: '#12a5b8', strokeDasharray: '2 3' },
} as const;

export const SHEET_SHADOW = { boxShadow: '0 1px 6px rgba(16, 20, 28, 0.18)' } as const;
