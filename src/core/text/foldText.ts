/** Letters that Unicode normalisation does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string | undefined> = {
  æ: "ae",
  ð: "d",
  đ: "d",
  ħ: "h",
  ı: "i",
  ł: "l",
  ø: "o",
  ß: "ss",
};

/** Removes case, accents, spaces and punctuation. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]|[\s.,'‘’()/_-]/g, "")
    .replace(/[^a-z]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}
