/** Discogs numbers artists and labels that share a name: "Nirvana (2)". */
export function removeNumberSuffix(name: string): string {
  return name.replace(/ \(\d+\)$/, '');
}

const NAMED_REFERENCE = /\[[al]=([^\]]+)\]/gi;
const ID_REFERENCE = /\[[almr]=?\d+\]/gi;
const FORMATTING_TAG = /\[\/?(?:[biu]|url(?:=[^\]]*)?)\]/gi;

/** A reference by id has no name in the text, so an ellipsis takes its position. */
export function convertMarkupToText(markup: string): string {
  return markup
    .replace(NAMED_REFERENCE, (_tag, name: string) => removeNumberSuffix(name))
    .replace(ID_REFERENCE, '…')
    .replace(FORMATTING_TAG, '')
    .replace(/\r\n?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
