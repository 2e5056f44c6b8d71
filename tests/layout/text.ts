// Measures text with the advances of the app's own fonts.
import { readFileSync } from 'node:fs';
import { parse } from 'opentype.js';
import { StyleSheet } from 'react-native';
import { FONTS } from '@/components/theme';

const nunito = (weight) =>
  parse(
    new Uint8Array(
      readFileSync(`node_modules/@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`),
    ).buffer,
  );

const FACES = { [FONTS.body]: nunito('500Medium'), [FONTS.strong]: nunito('800ExtraBold') };

/** An icon is one em wide, and so is any letter that Nunito lacks. */
function advance(letter, family) {
  const face = FACES[family ?? FONTS.body];
  const glyph = face?.charToGlyph(letter);
  return glyph?.index ? glyph.advanceWidth / face.unitsPerEm : 1;
}

export function textStyle(
  { style, allowFontScaling, maxFontSizeMultiplier },
  fontScale,
  outer = {},
) {
  const merged = { fontSize: 14, ...outer, ...StyleSheet.flatten(style) };
  const limit = allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? outer.limit ?? Infinity);
  const scale = Math.min(fontScale, limit);
  const natural = merged.fontSize * (FACES[merged.fontFamily] ? 1.364 : 1);
  return { ...merged, limit, scale, line: (merged.lineHeight ?? natural) * scale };
}

function lettersOf(node, fontScale, outer) {
  if (typeof node !== 'string') {
    const style = node.type === 'Text' ? textStyle(node.props, fontScale, outer) : outer;
    return node.children.flatMap((child) => lettersOf(child, fontScale, style));
  }
  const { fontFamily, fontSize, letterSpacing = 0, textTransform, scale } = outer;
  return [...(textTransform === 'uppercase' ? node.toUpperCase() : node)].map((letter) => ({
    letter,
    width: (advance(letter, fontFamily) * fontSize + letterSpacing) * scale,
  }));
}

/** For a width: the text's size once wrapped, and any word that had to be broken to fit. */
export function measurer(node, fontScale) {
  const words = [{ text: '', width: 0, space: 0 }];
  for (const { letter, width } of lettersOf(node, fontScale)) {
    const word = words.at(-1);
    if (letter === '\n') word.endsLine = true;
    else if (letter === ' ') word.space += width;
    else Object.assign(word, { text: word.text + letter, width: word.width + width });
    if (/[ \n\-–/]/.test(letter)) words.push({ text: '', width: 0, space: 0 });
  }
  const { line } = textStyle(node.props, fontScale);
  const mostLines = node.props.numberOfLines || Infinity;

  return (room) => {
    let [lines, x, widest, broken] = [1, 0, 0, null];
    for (const { text, width, space, endsLine } of words) {
      if (x > 0 && x + width > room + 0.5) [lines, x] = [lines + 1, 0];
      if (width > room + 1 && mostLines > 1) broken = text;
      lines += Math.max(0, Math.ceil(width / Math.max(room + 1, 1)) - 1);
      widest = Math.max(widest, Math.min(room, x + width));
      [lines, x] = endsLine ? [lines + 1, 0] : [lines, x + width + space];
    }
    const width =
      lines > mostLines
        ? Math.min(
            room,
            words.reduce((sum, word) => sum + word.width + word.space, 0),
          )
        : widest;
    return { width: Math.ceil(width), height: Math.min(lines, mostLines) * line, broken };
  };
}
