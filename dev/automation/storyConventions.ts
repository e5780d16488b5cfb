export const COLOR_SCHEMES = ['light', 'dark'] as const;

export const PHONE_SIZES = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

/** A screen story brings its own providers and fills the viewport. */
export function isScreenStory({ title }: { title: string }): boolean {
  return title.startsWith('Screens/');
}
