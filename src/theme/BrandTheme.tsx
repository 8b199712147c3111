import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { CROPMARK_BRANDING } from '../../domain/organisation/organisation';
import { paletteFor, type BrandColours, type Palette } from './palette';

const PaletteContext = createContext(paletteFor(CROPMARK_BRANDING, false));

interface Props {
  brand: BrandColours;
  children: ReactNode;
}

/** Colours everything inside it. Light and dark follow the device. */
export function BrandTheme({
  brand: { primaryColor, accentColor },
  children,
}: Props): ReactElement {
  const dark = useColorScheme() === 'dark';
  const palette = useMemo(
    () => paletteFor({ primaryColor, accentColor }, dark),
    [primaryColor, accentColor, dark],
  );
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function useTheme(): Palette {
  return use(PaletteContext);
}

/** Makes a hook for a file's styles, which are built once for each palette. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Palette) => Styles,
): () => Styles {
  const built = new WeakMap<Palette, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
