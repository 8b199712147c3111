import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../../files';
import { discardTemporaryFile, uriOf, writeTemporaryFile } from './temporaryFiles';

const FIT_WIDTH = 0;

export function PdfViewer({ bytes, label, onError }: PdfViewerProps): ReactElement {
  const [file, setFile] = useState<{ bytes: Uint8Array; uri: string }>();
  const fail = useEffectEvent(onError);

  // Given a data address, react-native-pdf would write a copy of its own and never remove it.
  useEffect(() => {
    let shown = true;
    const written = writeTemporaryFile('document.pdf', bytes);
    written.then(
      path => shown && setFile({ bytes, uri: uriOf(path) }),
      (error: unknown) => shown && fail(error),
    );
    return () => {
      shown = false;
      written.then(discardTemporaryFile, () => undefined);
    };
  }, [bytes]);

  return (
    <View aria-label={label} style={styles.fill}>
      {file?.bytes === bytes && (
        <Pdf
          source={{ uri: file.uri }}
          fitPolicy={FIT_WIDTH}
          onError={onError}
          style={styles.fill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: 'transparent' } });
