import removeAccents from 'remove-accents';

/**
 * Drops case, accents and width, so that "Łódź" matches "lodz" and "Straße" matches "strasse".
 * The database's `folded` must give the same letters, and a test holds it to that.
 */
export const fold = (text: string): string => {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  const bare = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  // Recomposing keeps Hangul and voiced kana whole.
  return removeAccents(bare.toLowerCase().normalize('NFC')).replace(/ß/g, 'ss');
};
