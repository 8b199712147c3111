import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { Image, View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, makeStyles, useTheme } from '../../theme';
import { useOnline } from '../api/connection';
import { usePicture } from '../offline/pictures';

interface Props {
  url: string | null | undefined;
  /** Without one, screen readers pass over it. */
  label?: string;
  fullSize?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A catalog image or logo, whole, on a neutral ground. */
export function Picture({ url, label, fullSize, style }: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const thumbnail = usePicture('thumbnail', url);
  // The thumbnail stands in until the full size arrives, which offline it may not.
  const uri = usePicture('picture', fullSize ? url : null) ?? thumbnail;
  const expected = useOnline() && Boolean(url);
  return (
    <View aria-hidden={!label} style={[styles.well, style]}>
      {uri ? (
        <Image source={{ uri }} aria-label={label} resizeMode="contain" style={styles.image} />
      ) : (
        !expected && <ImageIcon size={24} color={theme.quiet} />
      )}
    </View>
  );
}

export function Thumbnail({
  url,
  size = 52,
}: Pick<Props, 'url'> & { size?: number }): ReactElement {
  const square = { width: size, height: size, padding: size / 10, borderRadius: corner.sm };
  return <Picture url={url} style={square} />;
}

const useStyles = makeStyles(theme => ({
  well: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.md,
    backgroundColor: theme.well,
  },
  image: { flex: 1, alignSelf: 'stretch' },
}));
