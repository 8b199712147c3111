import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, useTheme } from '../../theme';

interface Props {
  /** Each share is of the whole bar, from 0 to 1. What passes the end is cut off. */
  parts: { share: number; colour: string }[];
  track?: string;
}

export function Meter({ parts, track }: Props): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: track ?? theme.border }]}>
      {parts.map(
        ({ share, colour }, index) =>
          share > 0 && (
            <View
              key={index}
              style={{ width: `${clamp(share, 0.006, 1) * 100}%`, backgroundColor: colour }}
            />
          ),
      )}
    </View>
  );
}

export function ProgressBar({ label, share }: { label: string; share: number }): ReactElement {
  const colour = useTheme().brandText;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
    >
      <Meter parts={[{ share, colour }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: corner.pill,
  },
});
