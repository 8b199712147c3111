import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { Image, View, type StyleProp, type ViewStyle } from 'react-native';
import { thumbnailOf } from '../../../domain/files/storedFile';
import { corner, makeStyles, useTheme } from '../../theme';
import { publicFileAddress } from '../api/fileTransfer';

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
  return (
    <View aria-hidden={!label} style={[styles.well, style]}>
      {url ? (
        <Image
          source={{ uri: publicFileAddress(fullSize ? url : thumbnailOf(url)) }}
          aria-label={label}
          resizeMode="contain"
          style={styles.image}
        />
      ) : (
        <ImageIcon size={24} color={theme.quiet} />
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
