export interface ColourTag {
  /** The avatar's ring and the mascot's collar. */
  tag: string;
  /** The mascot's coat differs too, so that colour is not the only way to tell dogs apart. */
  coat: string;
  ears: string;
}

export const colourTags = {
  amber: { tag: '#F59E0B', coat: '#F4B860', ears: '#B9692A' },
  sky: { tag: '#0EA5E9', coat: '#8B93A3', ears: '#474D5C' },
  pink: { tag: '#EC4899', coat: '#B07A52', ears: '#6B4026' },
  emerald: { tag: '#10B981', coat: '#EBD3AC', ears: '#C49A62' },
  violet: { tag: '#8B5CF6', coat: '#E08A47', ears: '#96491A' },
  red: { tag: '#EF4444', coat: '#C4C7CF', ears: '#7C7F8A' },
} satisfies Record<string, ColourTag>;

export type ColourTagName = keyof typeof colourTags;

export const COLOUR_TAG_NAMES = Object.keys(colourTags) as ColourTagName[];

export const brandColourTag: ColourTag = { ...colourTags.amber, tag: '#7C3AED' };

export const mascotColors = {
  blaze: '#FFF7EA',
  features: '#2A1B12',
  highlight: '#FFFFFF',
  tongue: '#F2708A',
  pendant: '#FBBF24',
};

/** A backup made by another program can hold any string as a dog's colour. */
export function getColourTag(colour: string): ColourTag {
  return colourTags[COLOUR_TAG_NAMES.find((name) => name === colour) ?? 'amber'];
}

export function getUnusedColourTagName(usedColours: string[]): ColourTagName {
  return COLOUR_TAG_NAMES.find((name) => !usedColours.includes(name)) ?? 'amber';
}
