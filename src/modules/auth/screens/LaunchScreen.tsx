import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Column } from '../../../common/ui';
import { useTheme } from '../../../theme';
import { CropmarkLogo } from '../components/CropmarkLogo';

export function LaunchScreen(): ReactElement {
  const theme = useTheme();
  return (
    <Column grow gap="lg" style={[styles.centre, { backgroundColor: theme.page }]}>
      <CropmarkLogo size={72} ink={theme.text} />
      <ActivityIndicator aria-label="Loading" color={theme.quiet} />
    </Column>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
