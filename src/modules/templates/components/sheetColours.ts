/** Paper is white in dark mode too, so what is drawn on it takes nothing from the theme. */
export const SHEET_COLOURS = {
  paper: '#ffffff',
  trim: '#8b919c',
  safe: '#12a5b8',
  selection: '#2f6fe0',
  snap: '#e0218a',
  fault: '#d93025',
} as const;

export const SHEET_SHADOW = { boxShadow: '0 1px 6px rgba(16, 20, 28, 0.18)' } as const;
