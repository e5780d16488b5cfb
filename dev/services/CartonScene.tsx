import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { CameraViewProps } from '@app/modules/camera';

const BAR_PATTERN_LENGTH = 70;
const MAX_BAR_WIDTH = 3;

type CartonSceneProps = Pick<
  CameraViewProps,
  'isTorchOn' | 'scanFrame' | 'zoomFactor'
> & { codes: readonly string[] };

/** Returns alternating bar and space widths that vary with `code`. They do not encode it. */
function createBarWidths(code: string): number[] {
  let hash = 0;
  for (const character of code) {
    hash = (hash * 31 + character.charCodeAt(0)) % 65537;
  }
  return Array.from({ length: BAR_PATTERN_LENGTH }, () => {
    hash = (hash * 75 + 74) % 65537;
    return 1 + (hash % MAX_BAR_WIDTH);
  });
}

function PrintedBarcode({ code }: { code: string }): ReactElement {
  return (
    <>
      <View style={styles.bars}>
        {createBarWidths(code).map((width, index) => (
          <View
            key={index}
            style={[{ flexGrow: width }, index % 2 === 0 && styles.bar]}
          />
        ))}
      </View>
      <Text allowFontScaling={false} numberOfLines={1} style={styles.text}>
        {code}
      </Text>
    </>
  );
}

/**
 * The fake scanner's camera image: a carton with a label for `codes` in the scan
 * frame. Like a real image, it is hidden from accessibility and from test queries.
 */
export function CartonScene({
  codes,
  isTorchOn,
  scanFrame: { x, y, width, height },
  zoomFactor,
}: CartonSceneProps): ReactElement {
  const transform = [{ rotate: '-2deg' }, { scale: zoomFactor }];
  return (
    <View aria-hidden style={[styles.carton, isTorchOn && styles.litCarton]}>
      <View style={[styles.frame, { left: x, top: y, width, height }]}>
        {codes.length > 0 && (
          <View style={[styles.label, { transform }]}>
            <Text allowFontScaling={false} style={styles.text}>
              SHIP TO DOCK 4
            </Text>
            {codes.map((code, index) => (
              <PrintedBarcode key={index} code={code} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  carton: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: '#A67F4B',
  },
  litCarton: { backgroundColor: '#CFA669' },
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    width: '78%',
    height: '74%',
    paddingHorizontal: 14,
    paddingVertical: 7,
    gap: 3,
    borderRadius: 4,
    backgroundColor: '#FBFBF7',
  },
  bars: { flex: 1, flexDirection: 'row' },
  bar: { backgroundColor: '#111114' },
  text: {
    color: '#111114',
    fontFamily: 'JetBrainsMonoNL-Medium',
    fontSize: 10,
  },
});
