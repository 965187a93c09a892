/** The five tones of a faceted object, which is lit from the top left. */
export interface Hue {
  highlight: number;
  light: number;
  base: number;
  shade: number;
  shadow: number;
}

function createHue(
  highlight: number,
  light: number,
  base: number,
  shade: number,
  shadow: number,
): Hue {
  return { highlight, light, base, shade, shadow };
}

export const hues = {
  green: createHue(0xddfff1, 0x9cf7d2, 0x45e0a5, 0x25c28a, 0x0f7254),
  blue: createHue(0xe0f4ff, 0xa8deff, 0x5cbfff, 0x2f8fe0, 0x1a579e),
  pink: createHue(0xffe3f4, 0xffb0df, 0xff73c3, 0xe84fa9, 0x93266a),
  amber: createHue(0xfff5d6, 0xffdd8f, 0xffb444, 0xf59b23, 0xb0560b),
  coral: createHue(0xffe6e0, 0xffb8aa, 0xff8570, 0xf2614d, 0x9e2c2c),
  violet: createHue(0xf3e2ff, 0xd9b0ff, 0xb366ff, 0x9a4beb, 0x66209e),
  silver: createHue(0xffffff, 0xeef0fb, 0xd5d9ee, 0xa3a9cc, 0x666c96),
};

export const WHITE = 0xffffff;
export const DARK_VIOLET = 0x1a0b2e;
