/** i18n-js selects the form by the `count` parameter. */
export interface PluralString {
  one: string;
  other: string;
}

export interface StringTree {
  [key: string]: string | PluralString | StringTree;
}

/** The dotted paths of every string in `Tree`. */
export type StringKey<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | PluralString
    ? Key
    : `${Key}.${StringKey<Tree[Key]>}`;
}[keyof Tree & string];

/** Makes a missing or extra French key a type error. */
export function defineStrings<Tree extends StringTree>(strings: { en: Tree; fr: NoInfer<Tree> }) {
  return strings;
}
