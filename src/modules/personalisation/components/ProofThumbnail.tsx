import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Values } from '../../../../artwork/types';
import { Thumbnail } from '../../../common/ui';
import { corner, makeStyles } from '../../../theme';
import { FittedArtwork } from '../../templates/components/FittedArtwork';
import type { Artwork } from '../../templates/hooks/useArtwork';

interface Props {
  artwork: Artwork | undefined;
  values: Values;
  size: number;
}

export function ProofThumbnail({ artwork, values, size }: Props): ReactElement {
  const styles = useStyles();
  const layout = useMemo(() => artwork?.layOut(values), [artwork, values]);
  if (!artwork || !layout) return <Thumbnail url={null} size={size} />;
  const side = size * 0.86;
  return (
    <View style={[styles.well, { width: size, height: size }]}>
      <FittedArtwork artwork={artwork} layout={layout} box={{ width: side, height: side }} />
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  well: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.sm,
    backgroundColor: theme.well,
  },
}));
