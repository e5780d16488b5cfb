import { ANDROID_RESOURCE_DIRECTORY, IOS_ASSET_CATALOG } from '../projectFiles';

export type IconShape = 'square' | 'roundedSquare' | 'adaptiveForeground';

interface IconFile {
  filePath: string;
  sizePixels: number;
  shape: IconShape;
}

const ANDROID_SCALES_BY_DENSITY = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const ANDROID_ICONS = [
  { name: 'ic_launcher', sizeDp: 48, shape: 'roundedSquare' },
  { name: 'ic_launcher_foreground', sizeDp: 108, shape: 'adaptiveForeground' },
] as const;
const IOS_APP_ICON_SIZES_PIXELS = [40, 58, 60, 80, 87, 120, 180, 1024];
const IOS_LAUNCH_ICON_SIZE_POINTS = 96;

/** Every PNG file that is rendered from assets/icon/icon.svg. */
export const ICON_FILES: IconFile[] = [
  { filePath: 'assets/icon/icon.png', sizePixels: 256, shape: 'square' },
  ...IOS_APP_ICON_SIZES_PIXELS.map((sizePixels): IconFile => ({
    filePath: `${IOS_ASSET_CATALOG}/AppIcon.appiconset/icon-${sizePixels}.png`,
    sizePixels,
    shape: 'square',
  })),
  ...[2, 3].map((scale): IconFile => ({
    filePath: `${IOS_ASSET_CATALOG}/LaunchIcon.imageset/icon@${scale}x.png`,
    sizePixels: IOS_LAUNCH_ICON_SIZE_POINTS * scale,
    shape: 'roundedSquare',
  })),
  ...Object.entries(ANDROID_SCALES_BY_DENSITY).flatMap(([density, scale]) =>
    ANDROID_ICONS.map(({ name, sizeDp, shape }) => ({
      filePath: `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/${name}.png`,
      sizePixels: sizeDp * scale,
      shape,
    })),
  ),
];
