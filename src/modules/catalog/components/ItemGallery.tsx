import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Item } from '../../../../domain/catalog/item';
import { Picture, Row, Tap, Thumbnail } from '../../../common/ui';
import { corner, makeStyles, space } from '../../../theme';

export function ItemGallery({ item: { name, imageUrls } }: { item: Item }): ReactElement {
  const styles = useStyles();
  const [chosen, setChosen] = useState(0);
  return (
    <View style={styles.gallery}>
      <Picture url={imageUrls[chosen] ?? imageUrls[0]} label={name} fullSize style={styles.main} />
      {imageUrls.length > 1 && (
        <Row role="radiogroup" aria-label="Images" gap="sm" wrap style={styles.strip}>
          {imageUrls.map((url, index) => (
            <Tap
              key={url}
              role="radio"
              aria-label={`Image ${index + 1}`}
              aria-checked={index === chosen}
              onPress={() => setChosen(index)}
              style={[styles.choice, index === chosen && styles.chosen]}
            >
              <Thumbnail url={url} size={56} />
            </Tap>
          ))}
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  gallery: { flex: 1, borderRadius: corner.lg, backgroundColor: theme.well },
  main: { flex: 1, margin: space.xl, borderRadius: 0 },
  strip: { justifyContent: 'center', paddingBottom: space.md },
  choice: { borderRadius: corner.sm + 2, borderWidth: 2, borderColor: theme.fieldBorder },
  chosen: { borderColor: theme.brandText },
}));
