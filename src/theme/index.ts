export { BrandTheme, makeStyles, useTheme } from './BrandTheme';
export { ControlsTheme } from './ControlsTheme';
export { moodColours, type Mood, type Palette } from './palette';
export * from './scales';
