import type { ReactElement } from 'react';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

export function Icon({ name }: { name: keyof typeof glyphMap }): ReactElement {
  return (
    <span aria-hidden className="icon">
      {String.fromCodePoint(glyphMap[name])}
    </span>
  );
}
